import type { Query, QueryClient } from '@tanstack/react-query';

import { waitForPendingRequests } from './pending-requests';

const LIVE_QUERY_ROOTS: unknown[] = ['me', 'jobs', 'organisations', 'centres', 'filters'];
const MIN_REFRESH_INTERVAL_MS = 1_000;

function isLiveQuery({ queryKey, state }: Query): boolean {
  // A refetch clears the error of a query without data, so each event would replace its failed or
  // not-found state with the skeleton. The menu's counts have no such state, and no Retry button.
  const isCountsQuery = queryKey[1] === 'counts';
  const hasFailedToLoad = state.status === 'error' && state.data === undefined;
  return LIVE_QUERY_ROOTS.includes(queryKey[0]) && (isCountsQuery || !hasFailedToLoad);
}

/**
 * Return a function that refetches the live queries on screen. An admin receives every job's
 * events, so calls made during a refresh are merged into one more refresh after it.
 */
export function createLiveRefresher(queryClient: QueryClient): () => Promise<void> {
  let isRefreshing = false;
  let isRequested = false;

  return async () => {
    isRequested = true;
    if (isRefreshing) return;
    isRefreshing = true;
    while (isRequested) {
      isRequested = false;
      // A request in flight may predate the change, and cancelling it could drop a next page.
      await waitForPendingRequests(queryClient, { predicate: isLiveQuery });
      await queryClient.invalidateQueries({ predicate: isLiveQuery });
      await new Promise((resolve) => setTimeout(resolve, MIN_REFRESH_INTERVAL_MS));
    }
    isRefreshing = false;
  };
}
