import type { JobListQuery, JobSummary } from '@sootline/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useJobList } from '@/hooks/job-queries';
import { useSyncCommentCounts } from '@/hooks/notification-queries';
import { useIsOnline } from '@/hooks/use-is-online';
import { useListSelection, type ListSelection } from '@/hooks/use-list-selection';
import { jobKeys } from '@/stores/query-cache/job-keys';
import { notificationKeys } from '@/stores/query-cache/notification-keys';

import { searchCachedJobs } from './cached-jobs';

type JobTab = NonNullable<JobListQuery['tab']>;

export interface JobListState extends ListSelection<JobTab> {
  query: ReturnType<typeof useJobList>;
  /** The cached jobs that match `search`. Undefined unless the user searches offline. */
  offlineMatches: JobSummary[] | undefined;
  /** Refetches the rows, the tab counts and the unread comment counts. */
  refreshLists: () => Promise<unknown>;
}

export function useJobListState(initialTab: JobTab): JobListState {
  const queryClient = useQueryClient();
  const selection = useListSelection(initialTab);
  const { tab, search } = selection;
  // A search covers every tab: someone who holds a ticket number may not know the job's status.
  const query = useJobList(search === '' ? { tab } : { tab: 'all', search });
  useSyncCommentCounts();
  const isOnline = useIsOnline();
  const offlineMatches =
    isOnline || search === '' ? undefined : searchCachedJobs(queryClient, search);

  const refreshLists = useCallback(
    () =>
      Promise.all(
        [jobKeys.lists, notificationKeys.commentCounts].map((queryKey) =>
          queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }),
        ),
      ),
    [queryClient],
  );
  useFocusEffect(useCallback(() => void refreshLists(), [refreshLists]));

  return { ...selection, query, offlineMatches, refreshLists };
}
