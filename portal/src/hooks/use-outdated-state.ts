import { notifyManager, useQueryClient, type Query, type QueryState } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

function hasRefreshFailed({ state }: Query): boolean {
  // NextPageButton reports a failed next page, which leaves the loaded rows current.
  const isNextPageRequest = Boolean(state.fetchMeta?.fetchMore);
  return state.status === 'error' && state.data !== undefined && !isNextPageRequest;
}

/** Matches the queries on screen that show earlier data because their last refresh failed. */
export const OUTDATED_QUERIES = { type: 'active', predicate: hasRefreshFailed } as const;

/** Return the state of the least recently loaded outdated query, if there is one. */
export function useOutdatedState(): QueryState | undefined {
  const queryCache = useQueryClient().getQueryCache();
  // The cache also notifies while another component renders, so the update is deferred.
  const subscribe = useCallback(
    (onChange: () => void) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache],
  );
  return useSyncExternalStore(
    subscribe,
    () =>
      queryCache
        .findAll(OUTDATED_QUERIES)
        .map(({ state }) => state)
        .sort((a, b) => a.dataUpdatedAt - b.dataUpdatedAt)[0],
  );
}
