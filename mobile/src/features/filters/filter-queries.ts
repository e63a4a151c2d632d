import {
  getCleaningInterval,
  listFilterRecords,
  listFilters,
  updateCleaningInterval,
} from '@sootline/api-client';
import type {
  CleaningInterval,
  FilterListQuery,
  FilterRecord,
  FilterSummary,
  PaginatedFilterSummaryList,
} from '@sootline/api-client';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useIsOnline } from '@/hooks/use-is-online';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { matchesSearch } from '@/lib/search-key';
import { useApiClient } from '@/stores/account-context';
import { jobKeys } from '@/stores/query-cache/job-keys';

// Histories derive from jobs, so whatever invalidates the job lists invalidates them too.
const FILTERS_QUERY_KEY = [...jobKeys.lists, 'filters'];
const ROWS_QUERY_KEY = [...FILTERS_QUERY_KEY, 'rows'];
const INTERVAL_QUERY_KEY = ['cleaning-interval'];

/** `data` holds the rows of every loaded page. */
export function useFilterList(query: FilterListQuery): UseInfiniteQueryResult<FilterSummary[]> {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: [...ROWS_QUERY_KEY, query],
    fetchPage: (cursor) => listFilters(client, { ...query, cursor }),
    // Rows stay while a search changes, but never show under another tab.
    placeholderData: (previousData) => (query.search ? previousData : undefined),
    meta: { isPersisted: !query.search },
  });
}

/** Return the cached filters that match `search`, or undefined unless the user searches offline. */
export function useOfflineFilterMatches(search: string): FilterSummary[] | undefined {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  if (isOnline || search === '') return undefined;

  const allFilters = queryClient.getQueryData<InfiniteData<PaginatedFilterSummaryList>>([
    ...ROWS_QUERY_KEY,
    { is_due_soon: false },
  ]);
  return (allFilters?.pages ?? [])
    .flatMap((page) => page.results)
    .filter(({ serial, vehicle_registration }) =>
      [serial, vehicle_registration].some((text) => matchesSearch(text, search)),
    );
}

/** `data` has a record for each organisation in the user's scope that had `serial` cleaned. */
export function useFilterRecords(serial: string): UseQueryResult<FilterRecord[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: [...FILTERS_QUERY_KEY, 'records', serial],
    queryFn: () => listFilterRecords(client, serial),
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
