import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

interface NextPageOptions<Row> {
  getKey: (row: Row) => string;
  isEnabled?: boolean;
}

/**
 * Return a list's `onEndReached` handler, which loads the page that follows the current rows.
 *
 * A query runs one fetch at a time. The next page therefore waits for a refetch, whose newer rows
 * it would otherwise discard, and is requested again after a refetch has cancelled it.
 */
export function useNextPageLoader<Row>(
  query: UseInfiniteQueryResult<Row[]>,
  { getKey, isEnabled = true }: NextPageOptions<Row>,
): () => void {
  const { data: rows, hasNextPage, fetchNextPage } = query;
  const lastRow = rows?.at(-1);
  // A key outlasts a refetch that renews signed URLs, after which FlatList reports no new end.
  const lastKey = lastRow === undefined ? null : getKey(lastRow);
  const [reachedKey, setReachedKey] = useState<string | null>();
  const isRequested = isEnabled && hasNextPage && reachedKey === lastKey;
  const shouldFetch = isRequested && !query.isFetching && !query.isFetchNextPageError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage({ cancelRefetch: false });
  }, [shouldFetch, rows, fetchNextPage]);

  return () => {
    if (hasNextPage) setReachedKey(lastKey);
  };
}
