import { create, isAxiosError, isCancel } from 'axios';
import type { AxiosInstance, CreateAxiosDefaults } from 'axios';

import { convertAxiosError, hasErrorStatus } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = AxiosInstance;

export interface SessionTokens {
  access: string;
  refresh: string;
}

/** One signed-in session. Each session has its own client, so that no request changes account. */
export interface ApiSession {
  getTokens(): SessionTokens;
  setAccessToken(access: string): void;
  /** Called when the server refuses the refresh token. A network failure never calls it. */
  onExpired(): void;
}

export interface ApiClientOptions {
  /** The server's origin, without `/api`. An empty string means the page's own origin. */
  baseUrl: string;
  adapter?: CreateAxiosDefaults['adapter'];
  /** Omit for sign-in and registration. */
  session?: ApiSession;
}

/** Create an axios instance that rejects with ApiError and renews the session's access token. */
export function createApiClient({ baseUrl, adapter, session }: ApiClientOptions): ApiClient {
  const client = create({
    baseURL: `${baseUrl}/api`,
    timeout: REQUEST_TIMEOUT_MS,
    // Arrays repeat their key (`status=a&status=b`), as Django expects.
    paramsSerializer: { indexes: null },
    adapter,
  });
  if (session) addAuthentication(client, createApiClient({ baseUrl, adapter }), session);
  client.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError(error) && !isCancel(error) ? convertAxiosError(error) : error;
  });
  return client;
}

function addAuthentication(client: ApiClient, plainClient: ApiClient, session: ApiSession): void {
  const getAuthorization = (): string => `Bearer ${session.getTokens().access}`;
  let pendingRefresh: Promise<void> | null = null;

  async function refreshAccessToken(): Promise<void> {
    const body = { refresh: session.getTokens().refresh };
    // A password change replaces both tokens, and the outcome for the earlier ones is then void.
    const areTokensReplaced = (): boolean => session.getTokens().refresh !== body.refresh;
    try {
      const { data } = await plainClient.post<Pick<SessionTokens, 'access'>>('/auth/refresh', body);
      if (!areTokensReplaced()) session.setAccessToken(data.access);
    } catch (error) {
      if (areTokensReplaced()) return;
      if (hasErrorStatus(error, 401)) session.onExpired();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  client.interceptors.request.use((config) => {
    config.headers.setAuthorization(getAuthorization());
    return config;
  });

  client.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401 || !error.config) throw error;
    const { config } = error;
    // A 401 that arrives after another request's refresh needs only the new token.
    if (config.headers.Authorization === getAuthorization()) {
      await (pendingRefresh ??= refreshAccessToken());
    }
    config.headers.setAuthorization(getAuthorization());
    // `plainClient` does not refresh, so a request is repeated at most once.
    return plainClient.request(config);
  });
}
