import { getMe } from '@sootline/api-client';
import type { Me } from '@sootline/api-client';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/stores/account-context';
import { usePollInterval } from '@/stores/live-updates-context';
import { useSession } from '@/stores/session-context';

const USER_QUERY_KEY = ['me'];

/** Refresh the session's user on mount, reconnect and foreground, and on an account event. */
export function useUserQuery({ isPolling = false } = {}): UseQueryResult<Me> {
  const client = useApiClient();
  const updateUser = useSession((state) => state.updateUser);
  const pollInterval = usePollInterval();
  return useQuery({
    queryKey: USER_QUERY_KEY,
    async queryFn({ signal }) {
      const user = await getMe(client);
      if (!signal.aborted) updateUser(user);
      return user;
    },
    refetchInterval: isPolling && pollInterval,
    // The session has its own copy of the user.
    meta: { isPersisted: false },
  });
}

/** Return a function that stores the user after a write, ahead of any older read in flight. */
export function useStoreUser(): (user: Me) => Promise<void> {
  const queryClient = useQueryClient();
  const updateUser = useSession((state) => state.updateUser);
  return async (user) => {
    await queryClient.cancelQueries({ queryKey: USER_QUERY_KEY });
    updateUser(user);
    // `user` may itself be older than a change whose event has already arrived.
    void queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });
  };
}
