import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/**
 * Return a list's `onEndReached` handler, which loads the page that follows the current rows.
 *
 * A query runs one fetch at a time. The next page therefore waits for a refetch, whose newer rows
 * it would otherwise discard, and is requested again after a refetch has cancelled it.
 */
export function useNextPageLoader<Row>(
  query: UseInfiniteQueryResult<Row[]>,
  { isEnabled = true } = {},
): () => void {
  const { data: rows, hasNextPage, fetchNextPage } = query;
  const [rowsAtEnd, setRowsAtEnd] = useState<Row[]>();
  const isRequested = isEnabled && hasNextPage && rowsAtEnd === rows;
  const shouldFetch = isRequested && !query.isFetching && !query.isFetchNextPageError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage({ cancelRefetch: false });
  }, [shouldFetch, rows, fetchNextPage]);

  return () => {
    if (hasNextPage) setRowsAtEnd(rows);
  };
}
