import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';

interface CursorPage<Row> {
  results: Row[];
  next: string | null;
}

export interface PagedRows<Row> {
  /** Undefined until the first page arrives. Rows stay when a later request fails. */
  rows: Row[] | undefined;
  error: Error | null;
  /** True while `rows` still belong to the previous `queryKey`. */
  isStale: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  hasNextPageFailed: boolean;
  fetchNextPage: () => void;
  retry: () => void;
}

/** Accumulate the pages of a cursor-paginated list. */
export function usePagedRows<Row>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<CursorPage<Row>>,
): PagedRows<Row> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
  });
  const rows = query.data?.pages.flatMap((page) => page.results);
  return {
    // The previous query's lack of rows must not show as this query's empty state.
    rows: query.isPlaceholderData && rows?.length === 0 ? undefined : rows,
    error: query.error,
    isStale: query.isPlaceholderData,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    hasNextPageFailed: query.isFetchNextPageError,
    fetchNextPage: () => query.fetchNextPage(),
    retry: () => query.refetch(),
  };
}
