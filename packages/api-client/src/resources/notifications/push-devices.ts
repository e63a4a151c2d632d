import type { ApiClient } from '../../client';
import type { PushRegistrationRequest } from '../../generated';

/** The registration ends with the client's session. Repeat it when the push token changes. */
export async function registerPushDevice(
  client: ApiClient,
  body: PushRegistrationRequest,
): Promise<void> {
  await client.post('/push-devices', body);
}

/** Needs no session, so a sign-out made offline can be completed later. */
export async function unregisterPushDevice(client: ApiClient, deviceId: string): Promise<void> {
  await client.delete(`/push-devices/${deviceId}`);
}
