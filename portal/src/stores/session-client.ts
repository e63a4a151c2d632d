import { createApiClient, type ApiClient, type SessionTokens } from '@sootline/api-client';

import { endSession, startSession, useSessionStore } from './session-store';

/** Create the client of one session. Its late responses never change a later session. */
export function createSessionClient(initialTokens: SessionTokens | null): ApiClient {
  if (!initialTokens) return createApiClient({ baseUrl: '' });

  let tokens = initialTokens;
  const isCurrentSession = () => useSessionStore.getState().tokens?.refresh === tokens.refresh;

  return createApiClient({
    baseUrl: '',
    session: {
      getTokens: () => tokens,
      setAccessToken: (access) => {
        tokens = { ...tokens, access };
        if (isCurrentSession()) startSession(tokens);
      },
      onExpired: () => {
        if (isCurrentSession()) endSession({ hasExpired: true });
      },
    },
  });
}
