import { act, renderHook } from '@testing-library/react';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { ApiProvider } from '@/stores/api-context';

import { usePagedRows } from './use-paged-rows';

const REQUEST_DURATION_MS = 100;

function advanceTimers(durationMs: number) {
  return act(() => vi.advanceTimersByTimeAsync(durationMs));
}

/** Load the first page, change its row on the server, and start a refetch. */
async function renderRefetchingRows() {
  let firstRow = 'Submitted';
  async function fetchPage(cursor?: string) {
    await new Promise((resolve) => setTimeout(resolve, REQUEST_DURATION_MS));
    return cursor ? { results: ['Closed'], next: null } : { results: [firstRow], next: 'cursor-2' };
  }
  const { result } = renderHook(() => usePagedRows(['jobs'], fetchPage), { wrapper: ApiProvider });
  await advanceTimers(5000);
  firstRow = 'Approved';
  result.current.retry();
  return result;
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it('completes a refetch that is in flight when the next page is requested', async () => {
  const result = await renderRefetchingRows();

  act(() => void result.current.fetchNextPage());
  await advanceTimers(5000);

  expect(result.current.rows).toEqual(['Approved', 'Closed']);
});

it('reports the next page as loading while it waits for a refetch', async () => {
  const result = await renderRefetchingRows();

  act(() => void result.current.fetchNextPage());
  await advanceTimers(REQUEST_DURATION_MS / 2);

  expect(result.current.isFetchingNextPage).toBe(true);
});
