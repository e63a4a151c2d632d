import type { Me } from '@sootline/api-client';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { partialMatchKey } from '@tanstack/react-query';
import type { DehydratedState, InfiniteData, Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { APP_VERSION } from '@/config/app-version';
import type { KeyValueStorage } from '@/services/storage';

/** Android cannot read a value above 2 MB, and a UTF-16 code unit takes at most 3 bytes in UTF-8. */
const MAX_CACHE_LENGTH = 600_000;
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

type StoredQuery = DehydratedState['queries'][number];
type PersistOptions = Omit<PersistQueryClientOptions, 'queryClient'>;

/** Two users with the same scope may see the same jobs. */
export function getCacheScope({ id, organisation, centre }: Me): string {
  return [id, organisation?.id, centre?.id].join('/');
}

/** A query opts out with `meta: { isPersisted: false }`. Data outlasts a failed refetch. */
export function isPersistedQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.isPersisted !== false;
}

export function createPersistOptions(storage: KeyValueStorage, user: Me): PersistOptions {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queries', serialize: serializeCache }),
    // Another version of the app may expect other fields.
    buster: `${APP_VERSION}/${getCacheScope(user)}`,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: isPersistedQuery,
      shouldDehydrateMutation: () => false,
    },
  };
}

function serializeCache(cache: PersistedClient): string {
  const queries = selectNewestQueries(omitEvictedQueries(cache.clientState.queries).map(trimQuery));
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

/** Null data marks a 404. It evicts that query and those whose keys extend its key. */
function omitEvictedQueries(queries: StoredQuery[]): StoredQuery[] {
  const evictedQueries = queries.filter(({ state }) => state.data === null);
  return queries.filter(
    (query) => !evictedQueries.some(({ queryKey }) => partialMatchKey(query.queryKey, queryKey)),
  );
}

/** Keep only a list's first page, and no error, which JSON would strip of its class. */
function trimQuery({ state, ...query }: StoredQuery): StoredQuery {
  const data = isInfiniteData(state.data)
    ? { pages: state.data.pages.slice(0, 1), pageParams: state.data.pageParams.slice(0, 1) }
    : state.data;
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function selectNewestQueries(queries: StoredQuery[]): StoredQuery[] {
  const newestFirst = [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const selectedQueries: StoredQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    selectedQueries.push(query);
    remainingLength -= length;
  }
  return selectedQueries;
}
