import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import { i18n } from '@/localization';

import type { PushAdapter, PushMessage } from './push-adapter';

/** The server names this channel in each FCM message. */
const UPDATES_CHANNEL_ID = 'updates';
/** app.json's `defaultChannel`, which FCM uses for a message whose own channel does not exist. */
const MUTED_CHANNEL_ID = 'muted';

const messageSchema = z.object({
  notification_id: z.string(),
  recipient_id: z.string(),
  kind: z.string(),
  job_id: z.guid().nullable(),
});

function parseMessage(notification: Notifications.Notification): PushMessage | undefined {
  return messageSchema.safeParse(notification.request.content.data).data;
}

// iOS needs none of this: it deletes its token without a connection, which Android cannot.
async function setMuted(isMuted: boolean): Promise<void> {
  if (Platform.OS !== 'android') return;
  if (isMuted) {
    await Notifications.setNotificationChannelAsync(MUTED_CHANNEL_ID, {
      name: i18n.t('updates:androidMutedChannelName'),
      importance: Notifications.AndroidImportance.NONE,
    });
    await Notifications.deleteNotificationChannelAsync(UPDATES_CHANNEL_ID);
  } else {
    await Notifications.setNotificationChannelAsync(UPDATES_CHANNEL_ID, {
      name: i18n.t('updates:androidChannelName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

export const expoPushAdapter: PushAdapter = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',

  // On Android 13, `granted` stays true when the user turns the app's notifications off.
  hasPermission: async () =>
    (await Notifications.getPermissionsAsync()).status === Notifications.PermissionStatus.GRANTED,

  async requestPermission() {
    // Android 13 shows its prompt only after the app has a channel.
    await setMuted(false);
    await Notifications.requestPermissionsAsync();
  },

  getToken: async () => (await Notifications.getDevicePushTokenAsync()).data,

  onToken(listener) {
    const subscription = Notifications.addPushTokenListener((token) => listener(token.data));
    return () => subscription.remove();
  },

  deleteToken: () => Notifications.unregisterForNotificationsAsync(),

  setMuted,

  onMessage(handler) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const message = parseMessage(notification);
        const isShown = message !== undefined && handler(message);
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          // Android shows no banner for a silent notification.
          shouldPlaySound: isShown,
          shouldSetBadge: isShown,
        };
      },
    });
    // Without a handler, the module shows nothing in the foreground.
    return () => Notifications.setNotificationHandler(null);
  },

  onTap(handler) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      // The module keeps the last response, which the next subscriber would open again.
      Notifications.clearLastNotificationResponse();
      const message = parseMessage(response.notification);
      if (message) handler(message);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  setBadgeCount: async (count) => void (await Notifications.setBadgeCountAsync(count)),

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
