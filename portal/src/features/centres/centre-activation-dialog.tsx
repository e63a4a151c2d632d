import { Skeleton, Stack, Text } from '@mantine/core';
import { previewCentreDeactivation, updateCentre, type Centre } from '@sootline/api-client';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ActivationDialog } from '@/components/activation-dialog';
import { Figure, FigureRow } from '@/components/ui/figure';
import { QueryContent } from '@/components/ui/query-content';
import { formatNumber } from '@/lib/format';
import { useApiClient } from '@/stores/api-context';

interface CentreActivationDialogProps {
  centre: Centre;
  onClose: () => void;
}

export function CentreActivationDialog({
  centre,
  onClose,
}: CentreActivationDialogProps): ReactNode {
  const client = useApiClient();
  const preview = useQuery({
    queryKey: ['centres', centre.id, 'deactivation-preview'],
    queryFn: () => previewCentreDeactivation(client, centre.id),
    enabled: centre.is_active,
    gcTime: 0,
  });

  const deactivationEffect = (
    <Stack gap="sm">
      <Text>Customers will no longer see this centre. This is what happens to its open jobs:</Text>
      <QueryContent
        isInline
        query={preview}
        subject="its open jobs"
        skeleton={<Skeleton h={83} radius="md" />}
      >
        {(counts) => (
          <FigureRow>
            <Figure
              value={formatNumber(counts.returned_job_count)}
              label="not yet accepted: back to the customer"
            />
            <Figure
              value={formatNumber(counts.continuing_job_count)}
              label="accepted: its staff finish them"
            />
            <Figure
              value={formatNumber(counts.active_staff_count)}
              label="staff, who can still sign in"
            />
          </FigureRow>
        )}
      </QueryContent>
    </Stack>
  );

  return (
    <ActivationDialog
      record={centre}
      deactivationEffect={deactivationEffect}
      reactivationEffect="Customers will be able to choose this centre again whenever it is accepting jobs."
      isSubmitDisabled={centre.is_active && !preview.data}
      setActive={(isActive) => updateCentre(client, centre.id, { is_active: isActive })}
      onClose={onClose}
    />
  );
}
