import { ApiError } from '@sootline/api-client';
import { QueryClient } from '@tanstack/react-query';
import type { InvalidateOptions, InvalidateQueryFilters, Query } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 1;
// Short, because variables hold passwords. At 0, a pending mutation whose screen has closed
// reschedules its collection in a busy loop.
const MUTATION_GC_TIME_MS = 1_000;

/**
 * `invalidateQueries` restarts a fetch in flight only if its query is active and has data. Any other
 * fetch would end with a response from before the change, so this client repeats it afterwards.
 */
class RefetchingQueryClient extends QueryClient {
  /** Several invalidations during one fetch share one repetition. */
  private readonly queriesToRepeat = new Set<Query>();

  override invalidateQueries(
    filters?: InvalidateQueryFilters,
    options?: InvalidateOptions,
  ): Promise<void> {
    // With `cancelRefetch: false`, the caller accepts the result of a fetch in flight.
    if (options?.cancelRefetch !== false) {
      for (const query of this.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' })) {
        if (query.state.data === undefined || !query.isActive()) this.invalidateAfterFetch(query);
      }
    }
    return super.invalidateQueries(filters, options);
  }

  private invalidateAfterFetch(query: Query): void {
    if (this.queriesToRepeat.has(query)) return;
    this.queriesToRepeat.add(query);
    // `fetch` joins the fetch in flight. A failure leaves no stale result to replace.
    query
      .fetch()
      .finally(() => this.queriesToRepeat.delete(query))
      .then(
        () => this.invalidateQueries({ queryKey: query.queryKey, exact: true }),
        () => undefined,
      );
  }
}

export function createQueryClient(): QueryClient {
  return new RefetchingQueryClient({
    defaultOptions: {
      // The default network mode pauses offline, which shows a skeleton or a busy button without end.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        // A collected query would leave the stored cache too, which has its own size limit.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && error instanceof ApiError && error.isTransient,
      },
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });
}
