import { registerPushDevice, unregisterPushDevice } from '@sootline/api-client';
import type { ApiClient } from '@sootline/api-client';

import { createSerialExecutor } from '@/lib/serial-executor';
import type { Language } from '@/localization';
import type { Services } from '@/services/services';

import type { PushMessage, Unsubscribe } from './push-adapter';

const DEVICE_IDS_KEY = 'push-device-ids';

/** A device id names one sign-in's registration, and is the credential that deletes it. */
interface DeviceIds {
  activeId: string | null;
  /** The registrations of ended sessions that the server has yet to delete. */
  endedIds: string[];
}

interface PushSession {
  userId: string;
  client: ApiClient;
}

export interface PushService {
  /** Have the server send the signed-in user's pushes to `token`, worded in `language`. */
  register(token: string, language: Language): Promise<void>;
  /** Handle the signed-in user's pushes in the foreground. Anybody else's are not shown. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  /** Handle taps on the signed-in user's pushes. */
  onTap(handler: (message: PushMessage) => void): Unsubscribe;
  /** End the registration. If this rejects, `sendUnregistrations` completes it later. */
  unregister(): Promise<void>;
  sendUnregistrations(): Promise<void>;
}

interface PushServiceOptions extends Pick<Services, 'push' | 'storage' | 'createId'> {
  anonymousClient: ApiClient;
  getSession(): PushSession | null;
}

export function createPushService(options: PushServiceOptions): PushService {
  const { push, storage, createId, anonymousClient, getSession } = options;
  // A slow registration must not reach the server after the unregistration that follows it.
  const runSerially = createSerialExecutor();
  let registration: { token: string; language: Language } | null = null;

  async function loadIds(): Promise<DeviceIds> {
    const json = await storage.getItem(DEVICE_IDS_KEY);
    return json === null ? { activeId: null, endedIds: [] } : JSON.parse(json);
  }

  function saveIds(ids: DeviceIds): Promise<void> {
    return storage.setItem(DEVICE_IDS_KEY, JSON.stringify(ids));
  }

  function isForCurrentUser(message: PushMessage): boolean {
    return message.recipient_id === getSession()?.userId;
  }

  async function sendUnregistrations(): Promise<void> {
    const { activeId, endedIds } = await loadIds();
    if (endedIds.length === 0) return;
    for (const id of endedIds) await unregisterPushDevice(anonymousClient, id);
    await saveIds({ activeId, endedIds: [] });
  }

  return {
    register(token, language) {
      const session = getSession();
      return runSerially(async () => {
        if (!session || (registration?.token === token && registration.language === language))
          return;
        const { activeId, endedIds } = await loadIds();
        const id = activeId ?? createId();
        // Stored first, so that a registration whose response is lost can still be deleted.
        await saveIds({ activeId: id, endedIds });
        await registerPushDevice(session.client, { id, platform: push.platform, token, language });
        registration = { token, language };
      });
    },

    onMessage: (handler) =>
      push.onMessage((message) => {
        if (!isForCurrentUser(message)) return false;
        handler(message);
        return true;
      }),

    onTap: (handler) =>
      push.onTap((message) => {
        if (isForCurrentUser(message)) handler(message);
      }),

    unregister: () =>
      runSerially(async () => {
        registration = null;
        const { activeId, endedIds } = await loadIds();
        if (activeId === null) return;
        await saveIds({ activeId: null, endedIds: [...endedIds, activeId] });
        // Deleting the token stops an iPhone's pushes even offline. On Android, `setMuted` does.
        void Promise.allSettled([push.deleteToken(), push.dismissAll(), push.setBadgeCount(0)]);
        await sendUnregistrations();
      }),

    sendUnregistrations: () => runSerially(sendUnregistrations),
  };
}
