import { InfiniteQueryObserver, QueryClient, QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createLiveRefresher } from './live-queries';

const REQUEST_DURATION_MS = 100;

function fetchRows() {
  return new Promise((resolve) => setTimeout(resolve, REQUEST_DURATION_MS, 'rows'));
}

function observeQuery(queryKey: string[], fetchData = fetchRows) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  const queryFn = vi.fn(fetchData);
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(vi.fn());
  return { queryClient, queryFn, refresh: createLiveRefresher(queryClient) };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it('refetches a query whose first request was in flight during the change', async () => {
  const { queryFn, refresh } = observeQuery(['jobs']);

  void refresh();
  await vi.advanceTimersByTimeAsync(5000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('merges a burst of events into one further refetch', async () => {
  const { queryFn, refresh } = observeQuery(['jobs']);
  await vi.advanceTimersByTimeAsync(REQUEST_DURATION_MS);
  queryFn.mockClear();

  for (let index = 0; index < 50; index++) void refresh();
  await vi.advanceTimersByTimeAsync(5000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('does not drop a next page that is requested while it waits for another query', async () => {
  const { queryClient, refresh } = observeQuery(['me']);
  const list = new InfiniteQueryObserver(queryClient, {
    queryKey: ['jobs'],
    queryFn: fetchRows,
    initialPageParam: 1,
    getNextPageParam: () => 2,
    initialData: { pages: ['rows'], pageParams: [1] },
    refetchOnMount: false,
  });
  list.subscribe(vi.fn());
  void refresh();
  await vi.advanceTimersByTimeAsync(REQUEST_DURATION_MS / 2);

  void list.fetchNextPage();
  await vi.advanceTimersByTimeAsync(5000);

  expect(list.getCurrentResult().data?.pages).toHaveLength(2);
});

it('does not recompute analytics', async () => {
  const { queryFn, refresh } = observeQuery(['analytics']);

  void refresh();
  await vi.advanceTimersByTimeAsync(5000);

  expect(queryFn).toHaveBeenCalledOnce();
});

it('does not refetch a query that failed to load', async () => {
  const { queryFn, refresh } = observeQuery(['jobs'], () => Promise.reject(new Error('Not found')));
  await vi.advanceTimersByTimeAsync(REQUEST_DURATION_MS);

  void refresh();
  await vi.advanceTimersByTimeAsync(5000);

  expect(queryFn).toHaveBeenCalledOnce();
});

it("refetches the menu's counts after they failed to load", async () => {
  const { queryFn, refresh } = observeQuery(['jobs', 'counts'], () =>
    Promise.reject(new Error('Offline')),
  );
  await vi.advanceTimersByTimeAsync(REQUEST_DURATION_MS);

  void refresh();
  await vi.advanceTimersByTimeAsync(5000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});
