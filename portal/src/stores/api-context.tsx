import type { ApiClient } from '@sootline/api-client';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';

import { createQueryClient } from '@/services/query-client';

import { createSessionClient } from './session-client';
import { useSessionStore } from './session-store';

const ApiContext = createContext<ApiClient | null>(null);

/** Provide an API client and a query cache, both of which are discarded with the session. */
export function ApiProvider({ children }: PropsWithChildren): ReactNode {
  const refreshToken = useSessionStore((state) => state.tokens?.refresh);
  return <SessionScope key={refreshToken}>{children}</SessionScope>;
}

function SessionScope({ children }: PropsWithChildren) {
  const [apiClient] = useState(() => createSessionClient(useSessionStore.getState().tokens));
  const [queryClient] = useState(createQueryClient);
  return (
    <ApiContext value={apiClient}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}

export function useApiClient(): ApiClient {
  const client = use(ApiContext);
  if (!client) throw new Error('useApiClient requires an ApiProvider ancestor');
  return client;
}
