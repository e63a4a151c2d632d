import { createApiClient } from '@sootline/api-client';
import type { ApiClient, ApiSession, SessionTokens } from '@sootline/api-client';
import type { AxiosAdapter } from 'axios';

/** A request, such as a password change, that revokes the session's tokens and returns new ones. */
export type TokenRequest = (client: ApiClient) => Promise<SessionTokens>;

export interface SessionClient {
  /** Sends this session's tokens and no other's, even after the session has ended. */
  client: ApiClient;
  getAccessToken(): string;
  exchangeTokens(requestTokens: TokenRequest): Promise<SessionTokens>;
}

interface SessionClientOptions {
  baseUrl: string;
  adapter: AxiosAdapter;
  tokens: SessionTokens;
  onExpired(): void;
}

export function createSessionClient(options: SessionClientOptions): SessionClient {
  const { baseUrl, adapter, onExpired } = options;
  let { tokens } = options;
  let pendingExchange: Promise<unknown> = Promise.resolve();
  const session: ApiSession = {
    getTokens: () => tokens,
    // A renewed access token is not stored: it lasts 15 minutes, and a launch renews it.
    setAccessToken: (access) => (tokens = { ...tokens, access }),
    onExpired,
  };

  // The old tokens are revoked before the new ones arrive. A 401 in between waits, and is then repeated.
  const sendRequest: AxiosAdapter = (config) =>
    adapter(config).catch(async (error: unknown) => {
      await pendingExchange;
      throw error;
    });

  return {
    client: createApiClient({ baseUrl, adapter: sendRequest, session }),
    getAccessToken: () => tokens.access,
    exchangeTokens(requestTokens) {
      const exchange = requestTokens(createApiClient({ baseUrl, adapter, session })).then(
        (newTokens) => (tokens = newTokens),
      );
      pendingExchange = exchange.catch(() => undefined);
      return exchange;
    },
  };
}
