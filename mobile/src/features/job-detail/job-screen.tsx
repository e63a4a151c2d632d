import type { JobDetail } from '@sootline/api-client';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JobStatusChip } from '@/components/job-status-chip';
import { PendingWriteCards } from '@/components/pending-write-cards';
import { Notice, Screen, useGoBack } from '@/components/ui';
import { refreshJob } from '@/hooks/job-queries';
import { useMarkJobNotificationsRead } from '@/hooks/notification-queries';
import { useIsOnline } from '@/hooks/use-is-online';
import { getErrorMessage } from '@/localization';

export interface LoadedJobProps {
  job: JobDetail;
  refreshError: Error | null;
}

interface JobScreenProps extends LoadedJobProps {
  footer: ReactNode;
  footerHint?: string;
  children: ReactNode;
}

/** The header, pull to refresh and refresh failure that both roles' job screens share. */
export function JobScreen({
  job,
  refreshError,
  children,
  ...footerProps
}: JobScreenProps): ReactNode {
  const { t } = useTranslation(['job-detail', 'common']);
  const queryClient = useQueryClient();
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const refetchJob = () => refreshJob(queryClient, job.id);
  useMarkJobNotificationsRead(job.id);

  return (
    <Screen
      title={job.vehicle_registration}
      subtitle={job.ticket_number}
      headerAccessory={<JobStatusChip status={job.status} />}
      onBack={goBack}
      onRefresh={refetchJob}
      {...footerProps}
    >
      {/* Offline, the banner already says that the job may be out of date. */}
      {refreshError && isOnline && (
        <Notice
          tone="warning"
          title={t('refreshFailed')}
          message={getErrorMessage(refreshError)}
          action={{ label: t('common:actions.retry'), onPress: refetchJob }}
        />
      )}
      <PendingWriteCards jobId={job.id} />
      {children}
    </Screen>
  );
}
