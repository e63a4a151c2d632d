import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPendingQcRow, usePendingQcList } from '@/hooks/use-pending-qc';
import { joinDetails } from '@/lib/format';
import { getErrorCodeMessage } from '@/localization';
import { useQueuedComments } from '@/stores/submission-queue-context';
import { spacing } from '@/theme';

import { Card, Column, ListRow, Text } from './ui';

/**
 * The QC entries that exist only on this phone, and the comments that the server refused. They show
 * even when their job has left the user's lists. With `jobId`, only that job's refused writes show.
 */
export function PendingWriteCards({ jobId }: { jobId?: string }): ReactElement | null {
  const { t } = useTranslation(['qc-entry', 'comments']);
  const router = useRouter();
  const isForAllJobs = jobId === undefined;
  const pendingQcList = usePendingQcList().filter(
    ({ draft, status }) => isForAllJobs || (draft.jobId === jobId && status === 'refused'),
  );
  const refusedComments = useQueuedComments().filter(
    (item) => item.refusal && (isForAllJobs || item.jobId === jobId),
  );
  if (pendingQcList.length + refusedComments.length === 0) return null;

  function renderCard(key: string, jobName: string, row: ReactNode) {
    return (
      <Card key={key} variant="dashed">
        {isForAllJobs && (
          <Text variant="caption" color="textSecondary">
            {jobName}
          </Text>
        )}
        {row}
      </Card>
    );
  }

  return (
    <Column style={isForAllJobs && { paddingBottom: spacing.md }}>
      {pendingQcList.map((pendingQc) => {
        const { draft } = pendingQc;
        const { id, serial } = draft.baseFilter;
        return renderCard(
          id,
          joinDetails(draft.vehicleRegistration, draft.ticketNumber),
          <ListRow
            title={t('pending.cardTitle', { serial })}
            {...getPendingQcRow(pendingQc)}
            onPress={() => router.push(`/jobs/${draft.jobId}/filters/${id}`)}
          />,
        );
      })}
      {refusedComments.map((item) =>
        renderCard(
          item.id,
          item.payload.ticketNumber,
          <ListRow
            icon="error"
            iconColor="danger"
            title={t('comments:refusedCard')}
            subtitle={item.refusal?.[0] && getErrorCodeMessage(item.refusal[0].code)}
            subtitleColor="danger"
            onPress={() => router.push(`/jobs/${item.jobId}/comments`)}
          />,
        ),
      )}
    </Column>
  );
}
