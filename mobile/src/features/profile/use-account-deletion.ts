import { ApiError, deleteAccount, getMe, hasErrorStatus } from '@sootline/api-client';
import type { AccountDeletionRequest, ApiClient } from '@sootline/api-client';

import { eraseAccountData } from '@/services/account-erasure';
import { useServices } from '@/services/services-context';
import { useAccount } from '@/stores/account-context';
import { useSession } from '@/stores/session-context';

function isSessionRevoked(client: ApiClient): Promise<boolean> {
  return getMe(client).then(
    () => false,
    (error: unknown) => hasErrorStatus(error, 401),
  );
}

/** Return a function that deletes the account on the server, and then its data on this phone. */
export function useAccountDeletion(): (body: AccountDeletionRequest) => Promise<void> {
  const { user, client, storage } = useAccount();
  const services = useServices();
  const signOut = useSession((state) => state.signOut);

  return async (body) => {
    await deleteAccount(client, body).catch(async (error: unknown) => {
      // The request cannot be repeated after a lost response, because it revoked the session.
      const mayBeDeleted = error instanceof ApiError && error.isTransient;
      if (!(mayBeDeleted && (await isSessionRevoked(client)))) throw error;
    });
    await eraseAccountData(services, user.id, storage);
    await signOut('deleted');
  };
}
