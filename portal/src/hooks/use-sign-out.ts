import { revokeRefreshToken } from '@sootline/api-client';
import { useMutation } from '@tanstack/react-query';

import { useApiClient } from '@/stores/api-context';
import { endSession, useSessionStore } from '@/stores/session-store';

/** Return a function that signs out at once, even when the server cannot revoke the token. */
export function useSignOut(): () => void {
  const client = useApiClient();
  const refreshToken = useSessionStore((state) => state.tokens?.refresh);
  const revocation = useMutation({
    mutationFn: (token: string) => revokeRefreshToken(client, token),
  });

  return () => {
    if (refreshToken) revocation.mutate(refreshToken);
    endSession();
  };
}
