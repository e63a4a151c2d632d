import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

type Pages<Row> = InfiniteData<{ results: Row[] }>;

/**
 * Put `row` first in the cached list at `queryKey`, unless it is there. A confirmed write then stays
 * on screen when its queue item leaves, even if the refetch fails.
 */
export function prependCachedRow<Row extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  row: Row,
): void {
  const { data, dataUpdatedAt } = queryClient.getQueryState<Pages<Row>>(queryKey) ?? {};
  if (!data || data.pages.some(({ results }) => results.some(({ id }) => id === row.id))) return;
  const pages = data.pages.map((page, index) =>
    index === 0 ? { ...page, results: [row, ...page.results] } : page,
  );
  // The other rows are no newer, so the list keeps its last-sync time.
  queryClient.setQueryData(queryKey, { ...data, pages }, { updatedAt: dataUpdatedAt });
}
