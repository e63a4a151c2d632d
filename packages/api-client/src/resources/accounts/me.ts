import type { ApiClient } from '../../client';
import type { AccountDeletionRequest, Me, PatchedProfileRequest } from '../../generated';

export async function getMe(client: ApiClient): Promise<Me> {
  const { data } = await client.get<Me>('/me');
  return data;
}

export async function updateMe(client: ApiClient, body: PatchedProfileRequest): Promise<Me> {
  const { data } = await client.patch<Me>('/me', body);
  return data;
}

export async function deleteAccount(
  client: ApiClient,
  body: AccountDeletionRequest,
): Promise<void> {
  await client.post('/me/delete', body);
}
