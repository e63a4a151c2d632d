import type { JobDetail } from '@sootline/api-client';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JobUnavailableState } from '@/components/job-unavailable-state';
import { EmptyState, FailedState, Screen, SkeletonCards, useGoBack } from '@/components/ui';
import { useJob } from '@/hooks/job-queries';
import { useIsOnline } from '@/hooks/use-is-online';

interface JobLoaderProps {
  /** The header's title until the job has loaded. */
  title: string;
  /** `refreshError` is the failure of the latest refetch; `job` is then the cached one. */
  children: (job: JobDetail, refreshError: Error | null) => ReactNode;
}

/** Load the route's job, and render its loading, offline, failed and not-found screens. */
export function JobLoader({ title, children }: JobLoaderProps): ReactNode {
  const { t } = useTranslation('job');
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const { data: job, error, refetch } = useJob(jobId);
  const goBack = useGoBack();
  const isOnline = useIsOnline();

  function renderPlaceholder() {
    if (job === null) return <JobUnavailableState />;
    if (!isOnline) {
      return (
        <EmptyState icon="offline" title={t('offline.title')} message={t('offline.message')} />
      );
    }
    return error ? (
      <FailedState title={t('loadFailed')} error={error} onRetry={refetch} />
    ) : (
      <SkeletonCards />
    );
  }

  if (job) return children(job, error);
  return (
    <Screen title={title} onBack={goBack}>
      {renderPlaceholder()}
    </Screen>
  );
}
