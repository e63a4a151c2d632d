import type { ApiClient } from '../../client';
import type {
  DeletedAccount,
  FirstPasswordRequest,
  LoginRequest,
  RegistrationRequest,
  TokenPair,
} from '../../generated';

export async function registerOrganisation(
  client: ApiClient,
  body: RegistrationRequest,
): Promise<TokenPair> {
  const { data } = await client.post<TokenPair>('/auth/register', body);
  return data;
}

/** A temporary password rejects with `password_change_required`; continue with setFirstPassword. */
export async function obtainTokens(client: ApiClient, body: LoginRequest): Promise<TokenPair> {
  const { data } = await client.post<TokenPair>('/auth/login', body);
  return data;
}

export async function setFirstPassword(
  client: ApiClient,
  body: FirstPasswordRequest,
): Promise<TokenPair> {
  const { data } = await client.post<TokenPair>('/auth/set-password', body);
  return data;
}

export async function revokeRefreshToken(client: ApiClient, refresh: string): Promise<void> {
  await client.post('/auth/logout', { refresh });
}

/** For a removed colleague, whose login rejects with `account_removed`. Needs no session. */
export async function deleteRemovedAccount(
  client: ApiClient,
  body: LoginRequest,
): Promise<DeletedAccount> {
  const { data } = await client.post<DeletedAccount>('/auth/delete-removed-account', body);
  return data;
}
