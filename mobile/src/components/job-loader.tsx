import type { JobDetail } from '@sootline/api-client';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JobUnavailableState } from '@/components/job-unavailable-state';
import { QueryPlaceholder } from '@/components/query-placeholder';
import { Screen, useGoBack } from '@/components/ui';
import { useJob } from '@/hooks/job-queries';

interface JobLoaderProps {
  /** The header's title until the job has loaded. */
  title: string;
  /** After a failed refetch, `query` has the error and `job` is the cached one. */
  children: (job: JobDetail, query: UseQueryResult) => ReactNode;
}

/** Load the route's job, and render its loading, offline, failed and not-found screens. */
export function JobLoader({ title, children }: JobLoaderProps): ReactNode {
  const { t } = useTranslation('job');
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const query = useJob(jobId);
  const goBack = useGoBack();

  if (query.data) return children(query.data, query);
  return (
    <Screen title={title} onBack={goBack}>
      {query.data === null ? (
        <JobUnavailableState />
      ) : (
        <QueryPlaceholder
          query={query}
          offlineTitle={t('notCached')}
          failureTitle={t('loadFailed')}
        />
      )}
    </Screen>
  );
}
