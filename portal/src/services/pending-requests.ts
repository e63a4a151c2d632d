import type { QueryClient, QueryFilters } from '@tanstack/react-query';

/** Resolve when no query on screen that matches `filters` has a request in flight. */
export async function waitForPendingRequests(
  queryClient: QueryClient,
  filters: QueryFilters,
): Promise<void> {
  const fetchingQueries = { ...filters, type: 'active', fetchStatus: 'fetching' } as const;
  // Another request can start during the wait.
  while (queryClient.isFetching(fetchingQueries) > 0) {
    // Without `cancelRefetch`, this joins the requests in flight and starts none.
    await queryClient.refetchQueries(fetchingQueries, { cancelRefetch: false });
  }
}
