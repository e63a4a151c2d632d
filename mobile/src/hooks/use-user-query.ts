import { getMe } from '@sootline/api-client';
import type { Me } from '@sootline/api-client';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/stores/account-context';
import { useSession } from '@/stores/session-context';

const USER_QUERY_KEY = ['me'];

/** Refresh the session's user on mount, on reconnect and on return to the foreground. */
export function useUserQuery(): UseQueryResult<Me> {
  const client = useApiClient();
  const updateUser = useSession((state) => state.updateUser);
  return useQuery({
    queryKey: USER_QUERY_KEY,
    async queryFn({ signal }) {
      const user = await getMe(client);
      if (!signal.aborted) updateUser(user);
      return user;
    },
  });
}

/** Return a function that stores the user after a write, ahead of any older read in flight. */
export function useStoreUser(): (user: Me) => Promise<void> {
  const queryClient = useQueryClient();
  const updateUser = useSession((state) => state.updateUser);
  return async (user) => {
    await queryClient.cancelQueries({ queryKey: USER_QUERY_KEY });
    updateUser(user);
  };
}
