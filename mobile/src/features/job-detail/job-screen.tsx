import type { JobDetail } from '@sootline/api-client';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JobStatusChip } from '@/components/job-status-chip';
import { PendingWriteCards } from '@/components/pending-write-cards';
import { RefetchWarning } from '@/components/query-placeholder';
import { Screen, useGoBack } from '@/components/ui';
import { refreshJob } from '@/hooks/job-queries';
import { useMarkJobNotificationsRead } from '@/hooks/notification-queries';

export interface LoadedJobProps {
  job: JobDetail;
  query: UseQueryResult;
}

interface JobScreenProps extends LoadedJobProps {
  footer: ReactNode;
  footerHint?: string;
  children: ReactNode;
}

/** The header, pull to refresh and refresh failure that both roles' job screens share. */
export function JobScreen({ job, query, children, ...footerProps }: JobScreenProps): ReactNode {
  const { t } = useTranslation('job-detail');
  const queryClient = useQueryClient();
  const goBack = useGoBack();
  const refetchJob = () => refreshJob(queryClient, job.id);
  useMarkJobNotificationsRead(job);

  return (
    <Screen
      title={job.vehicle_registration}
      subtitle={job.ticket_number}
      headerAccessory={<JobStatusChip status={job.status} />}
      onBack={goBack}
      onRefresh={refetchJob}
      {...footerProps}
    >
      <RefetchWarning query={query} failureTitle={t('refreshFailed')} onRetry={refetchJob} />
      <PendingWriteCards jobId={job.id} />
      {children}
    </Screen>
  );
}
