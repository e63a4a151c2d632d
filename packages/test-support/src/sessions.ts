import { createApiClient, getMe, obtainTokens } from '@sootline/api-client';
import type { ApiClient, LoginRequest, Me, SessionTokens } from '@sootline/api-client';

import logins from '../../../server/dev/logins.json';

/** A user who is signed in to the test server. */
export interface Account {
  credentials: LoginRequest;
  tokens: SessionTokens;
  user: Me;
  client: ApiClient;
}

/** The global set-up of Jest or Playwright starts the server and sets TEST_SERVER_URL. */
function getTestServerUrl(): string {
  const url = process.env.TEST_SERVER_URL;
  if (!url) throw new Error('TEST_SERVER_URL is not set.');
  return url;
}

export function createAnonymousClient(): ApiClient {
  return createApiClient({ baseUrl: getTestServerUrl(), adapter: 'http' });
}

export async function loadAccount(
  credentials: LoginRequest,
  tokens: SessionTokens,
): Promise<Account> {
  const client = createApiClient({
    baseUrl: getTestServerUrl(),
    adapter: 'http',
    session: {
      getTokens: () => tokens,
      setAccessToken: (access) => (tokens.access = access),
      onExpired: () => undefined,
    },
  });
  return { credentials, tokens, client, user: await getMe(client) };
}

export async function signIn(credentials: LoginRequest): Promise<Account> {
  return loadAccount(credentials, await obtainTokens(createAnonymousClient(), credentials));
}

const demoAccounts = new Map<string, Promise<Account>>();

/**
 * Sign in as the demo user with `role`; `index` selects among several. Without demo data, only the
 * admin exists.
 */
export function getDemoAccount(role: Me['role'], index = 0): Promise<Account> {
  const { email, password } = logins.filter((demoLogin) => demoLogin.role === role)[index];
  const account = demoAccounts.get(email) ?? signIn({ email, password });
  demoAccounts.set(email, account);
  return account;
}
