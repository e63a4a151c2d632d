import { QueryClientProvider, useInfiniteQuery } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { createQueryClient } from '@/stores/query-cache/query-client';

import { useNextPageLoader } from './use-next-page-loader';

const RESPONSE_DELAY_MS = 100;

/** Like a signed URL, a row keeps its identity when its query string changes. */
const getKey = (row: string) => row.replace(/\?.*/, '');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Advance in steps, so that React runs its effects between two responses. */
async function completeRequests() {
  for (let step = 0; step < 5; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS));
  }
}

/** Render a list of three pages of one row each, with the first page loaded. */
async function renderList() {
  const serverRows = ['first', 'second', 'third'];
  const queryClient = createQueryClient();
  const { result, rerender } = renderHook(
    ({ isEnabled }) => {
      const query = useInfiniteQuery({
        queryKey: ['rows'],
        queryFn: ({ pageParam }) =>
          new Promise<string>((resolve) =>
            setTimeout(resolve, RESPONSE_DELAY_MS, serverRows[pageParam]),
          ),
        initialPageParam: 0,
        getNextPageParam: (_, pages) => (pages.length < serverRows.length ? pages.length : null),
        select: ({ pages }) => pages,
      });
      return { rows: query.data, loadNextPage: useNextPageLoader(query, { getKey, isEnabled }) };
    },
    {
      initialProps: { isEnabled: true },
      wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
    },
  );
  await completeRequests();
  return {
    serverRows,
    getRows: () => result.current.rows,
    reachEnd: () => act(() => result.current.loadNextPage()),
    startRefetch: () => act(() => void queryClient.invalidateQueries()),
    setEnabled: (isEnabled: boolean) => rerender({ isEnabled }),
  };
}

it('loads one page each time that the end is reached', async () => {
  const { getRows, reachEnd } = await renderList();

  reachEnd();
  await completeRequests();

  expect(getRows()).toEqual(['first', 'second']);
});

it('keeps the result of a refetch that is in flight', async () => {
  const { serverRows, getRows, reachEnd, startRefetch } = await renderList();
  serverRows[0] = 'changed';
  startRefetch();

  reachEnd();
  await completeRequests();

  expect(getRows()?.[0]).toBe('changed');
});

it('loads the page after a refetch that changes the content of the rows', async () => {
  const { serverRows, getRows, reachEnd, startRefetch } = await renderList();
  serverRows[0] = 'first?signature=renewed';
  startRefetch();

  reachEnd();
  await completeRequests();

  expect(getRows()).toEqual(['first?signature=renewed', 'second']);
});

it('requests the page again after a refetch has cancelled it', async () => {
  const { getRows, reachEnd, startRefetch } = await renderList();
  reachEnd();

  startRefetch();
  await completeRequests();

  expect(getRows()).toEqual(['first', 'second']);
});

it('loads a page that was requested while disabled once it is enabled', async () => {
  const { getRows, reachEnd, setEnabled } = await renderList();
  setEnabled(false);
  reachEnd();
  await completeRequests();
  expect(getRows()).toEqual(['first']);

  setEnabled(true);
  await completeRequests();

  expect(getRows()).toEqual(['first', 'second']);
});
