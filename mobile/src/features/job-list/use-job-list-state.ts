import type { JobListQuery, JobSummary } from '@sootline/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useJobList } from '@/hooks/job-queries';
import { useDebouncedSearch } from '@/hooks/use-debounced-search';
import { useIsOnline } from '@/hooks/use-is-online';
import { jobKeys } from '@/stores/job-keys';

import { searchSavedJobs } from './saved-jobs';

export type JobTab = NonNullable<JobListQuery['tab']>;

export type JobListState = {
  tab: JobTab;
  setTab: (tab: JobTab) => void;
  searchText: string;
  setSearchText: (text: string) => void;
  /** The debounced search that `query` answers. */
  search: string;
  query: ReturnType<typeof useJobList>;
  /** The cached jobs that match `search`. Undefined unless the user searches offline. */
  offlineMatches: JobSummary[] | undefined;
  /** Refetches the rows and the tab counts. */
  refreshLists: () => Promise<void>;
};

export function useJobListState(initialTab: JobTab): JobListState {
  const queryClient = useQueryClient();
  const [tab, setTab] = useState(initialTab);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  // A search covers every tab: someone who holds a ticket number may not know the job's status.
  const query = useJobList(search === '' ? { tab } : { tab: 'all', search });
  const isOnline = useIsOnline();
  const offlineMatches =
    isOnline || search === '' ? undefined : searchSavedJobs(queryClient, search);

  const refreshLists = useCallback(
    () => queryClient.invalidateQueries({ queryKey: jobKeys.lists }, { cancelRefetch: false }),
    [queryClient],
  );
  useFocusEffect(useCallback(() => void refreshLists(), [refreshLists]));

  return { tab, setTab, searchText, setSearchText, search, query, offlineMatches, refreshLists };
}
