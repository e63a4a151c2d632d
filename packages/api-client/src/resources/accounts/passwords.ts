import type { ApiClient } from '../../client';
import type {
  PasswordChangeRequest,
  PasswordResetRequest,
  ResetCodeRequest,
  TokenPair,
} from '../../generated';

/** Revokes every token, the caller's too: the session must continue with the returned pair. */
export async function changePassword(
  client: ApiClient,
  body: PasswordChangeRequest,
): Promise<TokenPair> {
  const { data } = await client.post<TokenPair>('/me/change-password', body);
  return data;
}

/** Resolves whether or not an account has the address. */
export async function requestPasswordReset(
  client: ApiClient,
  body: ResetCodeRequest,
): Promise<void> {
  await client.post('/auth/request-password-reset', body);
}

export async function resetPassword(
  client: ApiClient,
  body: PasswordResetRequest,
): Promise<TokenPair> {
  const { data } = await client.post<TokenPair>('/auth/reset-password', body);
  return data;
}
