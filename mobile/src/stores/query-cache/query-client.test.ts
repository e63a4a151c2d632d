import { QueryObserver } from '@tanstack/react-query';

import { createDeferred } from '@/dev/testing/deferred';

import { createQueryClient } from './query-client';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('runs no busy timer for a pending mutation without an observer', async () => {
  const queryClient = createQueryClient();
  const options = { mutationFn: () => new Promise(() => {}) };
  void queryClient.getMutationCache().build(queryClient, options).execute(undefined);
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

  await jest.advanceTimersByTimeAsync(100);

  expect(setTimeoutSpy).not.toHaveBeenCalled();
  setTimeoutSpy.mockRestore();
});

describe('an invalidation during a fetch', () => {
  const queryKey = ['job'];

  /** Start a fetch that answers "stale" on `sendResponse`. Later fetches answer "current". */
  function startFetch(initialData?: string) {
    const queryClient = createQueryClient();
    const response = createDeferred<string>();
    const queryFn = jest.fn().mockReturnValueOnce(response.promise).mockResolvedValue('current');
    const observer = new QueryObserver(queryClient, { queryKey, queryFn, initialData });
    const unsubscribe = observer.subscribe(() => {});
    async function sendResponse() {
      response.resolve('stale');
      await jest.advanceTimersByTimeAsync(0);
    }
    return { queryClient, queryFn, observer, unsubscribe, sendResponse };
  }

  it('repeats a first fetch', async () => {
    const { queryClient, sendResponse } = startFetch();

    void queryClient.invalidateQueries();
    await sendResponse();

    expect(queryClient.getQueryData(queryKey)).toBe('current');
  });

  it('repeats a first fetch once for several invalidations', async () => {
    const { queryClient, queryFn, sendResponse } = startFetch();

    void queryClient.invalidateQueries();
    void queryClient.invalidateQueries();
    void queryClient.invalidateQueries();
    await sendResponse();

    expect(queryFn).toHaveBeenCalledTimes(2);
  });

  it('repeats a refetch whose screen was closed at the time and has opened again', async () => {
    const { queryClient, observer, unsubscribe, sendResponse } = startFetch('cached');
    unsubscribe();

    void queryClient.invalidateQueries();
    observer.subscribe(() => {});
    await sendResponse();

    expect(queryClient.getQueryData(queryKey)).toBe('current');
  });

  it('repeats nothing with `cancelRefetch: false`', async () => {
    const { queryClient, sendResponse } = startFetch();

    void queryClient.invalidateQueries({}, { cancelRefetch: false });
    await sendResponse();

    expect(queryClient.getQueryData(queryKey)).toBe('stale');
  });
});
