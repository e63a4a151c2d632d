import { ApiError } from '@sootline/api-client';
import type { LoginRequest } from '@sootline/api-client';
import { useRef } from 'react';

import type { TokenRequest } from '@/stores/session/session-client';
import { useSession } from '@/stores/session-context';

/**
 * Return a function that starts a session through `requestTokens`, a call that stores
 * `credentials` and works only once. After a lost response the server refuses the repeated call,
 * so a retry first signs in with `credentials`.
 */
export function useCredentialExchange(): (
  credentials: LoginRequest,
  requestTokens: TokenRequest,
) => Promise<void> {
  const { anonymousClient, signIn, startSession } = useSession((state) => state);
  const mayBeStoredRef = useRef(false);

  async function trySignIn(credentials: LoginRequest): Promise<boolean> {
    return signIn(credentials).then(
      () => true,
      (error: unknown) => {
        if (error instanceof ApiError && !error.isTransient) return false;
        throw error;
      },
    );
  }

  return async (credentials, requestTokens) => {
    if (mayBeStoredRef.current && (await trySignIn(credentials))) return;
    await requestTokens(anonymousClient)
      .then(startSession)
      .catch((error: unknown) => {
        mayBeStoredRef.current = error instanceof ApiError && error.isTransient;
        throw error;
      });
  };
}
