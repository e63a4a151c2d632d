import { ApiError } from '@sootline/api-client';
import { QueryClient } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 1;
// Short, because variables hold passwords. At 0, a pending mutation whose screen has closed
// reschedules its collection in a busy loop.
const MUTATION_GC_TIME_MS = 1_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default network mode pauses offline, which shows a skeleton or a busy button without end.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        // A collected query would leave the stored cache too, which has its own size limit.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && error instanceof ApiError && error.isTransient,
      },
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });
}
