import { notifyManager, QueryClientContext } from '@tanstack/react-query';
import { use, useCallback, useSyncExternalStore } from 'react';

import { isPersistedQuery } from '@/stores/query-cache/query-persistence';

/**
 * Return when the oldest data on the open screens was fetched, so that a job from yesterday's cache
 * is not presented as today's. Return null without data, and while signed out.
 */
export function useLastSyncTime(): number | null {
  const cache = use(QueryClientContext)?.getQueryCache();
  const subscribe = useCallback(
    (onChange: () => void) => cache?.subscribe(notifyManager.batchCalls(onChange)) ?? (() => {}),
    [cache],
  );
  return useSyncExternalStore(subscribe, () => {
    const queries = cache?.findAll({ type: 'active', predicate: isPersistedQuery }) ?? [];
    if (queries.length === 0) return null;
    return Math.min(...queries.map((query) => query.state.dataUpdatedAt));
  });
}
