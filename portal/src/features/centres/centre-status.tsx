import { Stack } from '@mantine/core';
import type { Centre } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { Caption } from '@/components/ui/caption';
import { Chip } from '@/components/ui/chip';
import { TextLink } from '@/components/ui/details';
import { buildAddPath, type AddEmployeeState } from '@/lib/paths';

interface CentreStatusProps {
  centre: Pick<
    Centre,
    'id' | 'name' | 'is_active' | 'is_accepting_jobs' | 'has_active_staff' | 'capacity_status'
  >;
}

export function CentreStatus({ centre }: CentreStatusProps): ReactNode {
  if (!centre.is_active) return <Chip tone="neutral">Deactivated</Chip>;
  if (!centre.is_accepting_jobs) return <Chip tone="progress">Not accepting</Chip>;
  if (!centre.has_active_staff) return <NoStaffWarning centre={centre} />;
  if (centre.capacity_status === 'busy') return <Chip tone="warning">Busy</Chip>;
  return <Chip tone="success">Has space</Chip>;
}

function NoStaffWarning({ centre: { id, name } }: CentreStatusProps) {
  const state: AddEmployeeState = { centre: { id, name } };
  return (
    <Stack gap={4} align="flex-start">
      <Chip tone="danger">No staff</Chip>
      <Caption>
        Customers can send it jobs that nobody will see.{' '}
        <TextLink to={buildAddPath('/employees')} state={state}>
          Add&nbsp;staff
        </TextLink>
      </Caption>
    </Stack>
  );
}
