import { MutationObserver, QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createQueryClient } from './query-client';

const REQUEST_DURATION_MS = 100;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it('shows a write that was made during the first request of a list', async () => {
  const queryClient = createQueryClient();
  const names = ['Asha'];
  const list = new QueryObserver(queryClient, {
    queryKey: ['employees'],
    queryFn: () => new Promise((resolve) => setTimeout(resolve, REQUEST_DURATION_MS, [...names])),
  });
  list.subscribe(vi.fn());

  void new MutationObserver(queryClient, { mutationFn: async () => names.push('Ravi') }).mutate();
  await vi.advanceTimersByTimeAsync(5000);

  expect(list.getCurrentResult().data).toEqual(['Asha', 'Ravi']);
});
