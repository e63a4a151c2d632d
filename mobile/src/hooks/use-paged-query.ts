import { useInfiniteQuery } from '@tanstack/react-query';
import type {
  InfiniteData,
  QueryKey,
  UseInfiniteQueryOptions,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { usePollInterval } from '@/stores/live-updates-context';

type Cursor = string | undefined;

interface Page<Row> {
  results: Row[];
  next: string | null;
}

interface PagedQueryOptions<Row> extends Pick<
  UseInfiniteQueryOptions<Page<Row>, Error, Row[], QueryKey, Cursor>,
  'queryKey' | 'meta' | 'placeholderData'
> {
  fetchPage(cursor: Cursor): Promise<Page<Row>>;
  /** When false, the hook only reads the cache. */
  isEnabled?: boolean;
}

function countPages({ state }: { state: { data?: InfiniteData<unknown> } }): number {
  return state.data?.pages.length ?? 1;
}

function selectRows<Row>({ pages }: InfiniteData<Page<Row>>): Row[] {
  return pages.flatMap((page) => page.results);
}

/**
 * Query a cursor-paginated list. `data` holds the rows of every loaded page.
 *
 * A refetch costs one request for each loaded page. A list of several pages therefore polls less
 * often, and while its screen is hidden defers every refetch until that screen is focused again.
 */
export function usePagedQuery<Row>({
  fetchPage,
  isEnabled = true,
  ...queryOptions
}: PagedQueryOptions<Row>): UseInfiniteQueryResult<Row[]> {
  const isFocused = useIsFocused();
  const pollInterval = usePollInterval();
  return useInfiniteQuery({
    ...queryOptions,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as Cursor,
    getNextPageParam: (page) => page.next,
    select: selectRows,
    enabled: (query) => isEnabled && (isFocused || countPages(query) === 1),
    refetchInterval: (query) => pollInterval && pollInterval * countPages(query),
  });
}
