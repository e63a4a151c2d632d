import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPendingQcRow, usePendingQcList } from '@/hooks/use-pending-qc';
import { joinDetails } from '@/lib/format';
import { spacing } from '@/theme';

import { Card, Column, ListRow, Text } from './ui';

/**
 * The QC entries and comments that exist only on this phone. They show even when their job has left
 * the user's lists. With `jobId`, only that job's refused writes show.
 */
export function PendingWriteCards({ jobId }: { jobId?: string }): ReactElement | null {
  const { t } = useTranslation('qc-entry');
  const router = useRouter();
  const pendingQcList = usePendingQcList().filter(
    ({ draft, status }) => jobId === undefined || (draft.jobId === jobId && status === 'refused'),
  );
  if (pendingQcList.length === 0) return null;

  return (
    <Column style={jobId === undefined && { paddingBottom: spacing.md }}>
      {pendingQcList.map((pendingQc) => {
        const { baseFilter, ...job } = pendingQc.draft;
        return (
          <Card key={baseFilter.id} variant="dashed">
            <Text variant="caption" color="textSecondary">
              {joinDetails(job.vehicleRegistration, job.ticketNumber)}
            </Text>
            <ListRow
              title={t('pending.cardTitle', { serial: baseFilter.serial })}
              {...getPendingQcRow(pendingQc)}
              onPress={() => router.push(`/jobs/${job.jobId}/filters/${baseFilter.id}`)}
            />
          </Card>
        );
      })}
    </Column>
  );
}
