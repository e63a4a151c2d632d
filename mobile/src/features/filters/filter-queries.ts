import {
  getCleaningInterval,
  getFilterHistory,
  hasErrorStatus,
  listFilters,
  updateCleaningInterval,
} from '@sootline/api-client';
import type {
  CleaningInterval,
  FilterListQuery,
  FilterRecord,
  FilterSummary,
} from '@sootline/api-client';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/stores/account-context';
import { jobKeys } from '@/stores/job-keys';

// Histories derive from jobs, so whatever invalidates the job lists invalidates them too.
const FILTERS_QUERY_KEY = [...jobKeys.lists, 'filters'];
const INTERVAL_QUERY_KEY = ['cleaning-interval'];

/** `data` holds the rows of every loaded page. */
export function useFilterList(query: FilterListQuery): UseInfiniteQueryResult<FilterSummary[]> {
  const client = useApiClient();
  return useInfiniteQuery({
    queryKey: [...FILTERS_QUERY_KEY, 'rows', query],
    queryFn: ({ pageParam }) => listFilters(client, { ...query, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: (data) => data.pages.flatMap((page) => page.results),
    // Rows stay while a search changes, but never show under another tab.
    placeholderData: (previousData) => (query.search ? previousData : undefined),
    meta: { isPersisted: !query.search },
  });
}

/** `data` has a record for each organisation in the user's scope that had `serial` cleaned. */
export function useFilterRecords(serial: string): UseQueryResult<FilterRecord[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: [...FILTERS_QUERY_KEY, 'records', serial],
    async queryFn() {
      try {
        return (await getFilterHistory(client, serial)).records;
      } catch (error) {
        if (hasErrorStatus(error, 404)) return [];
        throw error;
      }
    },
  });
}

export function useCleaningInterval(): UseQueryResult<CleaningInterval> {
  const client = useApiClient();
  return useQuery({ queryKey: INTERVAL_QUERY_KEY, queryFn: () => getCleaningInterval(client) });
}

/** Return a function that saves the interval and refetches the estimates that depend on it. */
export function useSaveCleaningInterval(): (interval: CleaningInterval) => Promise<void> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return async (interval) => {
    const savedInterval = await updateCleaningInterval(client, interval);
    await queryClient.cancelQueries({ queryKey: INTERVAL_QUERY_KEY });
    queryClient.setQueryData(INTERVAL_QUERY_KEY, savedInterval);
    void queryClient.invalidateQueries({ queryKey: FILTERS_QUERY_KEY });
  };
}
