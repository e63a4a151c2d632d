import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useState } from 'react';

import { waitForPendingRequests } from '@/services/pending-requests';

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
  const queryClient = useQueryClient();
  const [isNextPageQueued, setIsNextPageQueued] = useState(false);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
  });
  const rows = query.data?.pages.flatMap((page) => page.results);

  // A next-page request cancels a refetch in flight, which would leave the loaded rows outdated.
  async function fetchNextPage() {
    setIsNextPageQueued(true);
    await waitForPendingRequests(queryClient, { queryKey, exact: true });
    setIsNextPageQueued(false);
    await query.fetchNextPage();
  }

  return {
    // The previous query's lack of rows must not show as this query's empty state.
    rows: query.isPlaceholderData && rows?.length === 0 ? undefined : rows,
    error: query.error,
    isStale: query.isPlaceholderData,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: isNextPageQueued || query.isFetchingNextPage,
    hasNextPageFailed: query.isFetchNextPageError,
    fetchNextPage,
    retry: () => query.refetch(),
  };
}
