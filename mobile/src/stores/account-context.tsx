import type { ApiClient, Me } from '@sootline/api-client';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';

import { useRequiredContext } from '@/lib/use-required-context';
import { useServices } from '@/services/services-context';
import { createAccountStorage } from '@/services/storage';
import type { KeyValueStorage } from '@/services/storage';

import { createQueryClient } from './query-client';
import type { Session } from './session-store';

interface Account {
  user: Me;
  client: ApiClient;
  storage: KeyValueStorage;
}

const AccountContext = createContext<Account | null>(null);
AccountContext.displayName = 'AccountContext';

/** Provide what belongs to one account. Give it the user's id as `key`. */
export function AccountProvider({
  session: { user, client },
  children,
}: PropsWithChildren<{ session: Session }>): ReactElement {
  const services = useServices();
  const [storage] = useState(() => createAccountStorage(services.storage, user.id));
  const [queryClient] = useState(createQueryClient);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <AccountContext value={{ user, client, storage }}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext);
}

export function useApiClient(): ApiClient {
  return useAccount().client;
}

export function useAccountStorage(): KeyValueStorage {
  return useAccount().storage;
}
