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
