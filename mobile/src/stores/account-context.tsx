import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';

import { useRequiredContext } from '@/lib/use-required-context';
import { useServices } from '@/services/services-context';
import { createAccountStorage } from '@/services/storage';
import type { AccountStorage } from '@/services/storage';

import { createQueryClient } from './query-cache/query-client';
import { createPersistOptions, getCacheScope } from './query-cache/query-persistence';
import { SessionStoreContext } from './session-context';
import type { Session } from './session/session-store';

interface Account extends Pick<Session, 'user' | 'client' | 'getAccessToken'> {
  storage: AccountStorage;
}

const AccountContext = createContext<Account | null>(null);
AccountContext.displayName = 'AccountContext';

/** Provide what belongs to one account. Give it the user's cache scope as `key`. */
export function AccountProvider({
  session: { user, client, getAccessToken },
  children,
}: PropsWithChildren<{ session: Session }>): ReactElement {
  const services = useServices();
  const sessionStore = useRequiredContext(SessionStoreContext);
  const [storage] = useState(() => createAccountStorage(services.storage, user.id));
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(storage, user));
  const cacheScope = getCacheScope(user);

  // Downloads and the stored cache end with the session. Unsent work is stored apart, and stays.
  useEffect(
    () => () => {
      const { session } = sessionStore.getState();
      if (!session) void persistOptions.persister.removeClient();
      if (!session || getCacheScope(session.user) !== cacheScope) {
        void services.documents.clearCache();
      }
    },
    [sessionStore, persistOptions, services, cacheScope],
  );

  return (
    <AccountContext value={{ user, client, getAccessToken, storage }}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext);
}

export function useApiClient(): Account['client'] {
  return useAccount().client;
}

export function useAccountStorage(): AccountStorage {
  return useAccount().storage;
}
