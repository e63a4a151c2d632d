import { ApiError } from '@sootline/api-client';
import { MutationCache, QueryClient } from '@tanstack/react-query';

async function refetchAfterWrite(queryClient: QueryClient): Promise<void> {
  // Invalidation restarts a refetch, but joins a first request, which may predate the write.
  await queryClient.cancelQueries({ predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries();
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // Any write can change several lists and counts, and only those on screen are refetched.
    // The mutation stays pending until then, so a decided row cannot be acted on again.
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _result, { meta }) =>
        meta?.isReadOnly ? undefined : refetchAfterWrite(queryClient),
    }),
    defaultOptions: {
      // Offline requests fail with a message; the default mode would pause them silently.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount === 0 && error instanceof ApiError && error.isTransient,
      },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
