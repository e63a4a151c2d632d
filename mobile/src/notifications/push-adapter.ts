import type { PushPlatform } from '@sootline/api-client';

/** The custom data of the server's push payload. */
export interface PushMessage {
  notification_id: string;
  recipient_id: string;
  /** A NotificationKind, or one that a later version of the server adds. */
  kind: string;
  job_id: string | null;
}

export type Unsubscribe = () => void;

/** The phone's side of push. PushService adds the server's side. */
export interface PushAdapter {
  platform: PushPlatform;
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<void>;
  /** Return the APNs or FCM token. It needs a connection, but no permission. */
  getToken(): Promise<string>;
  /** `listener` also hears of each token that `getToken` returns. */
  onToken(listener: (token: string) => void): Unsubscribe;
  deleteToken(): Promise<void>;
  /** Stop or resume showing pushes, without a connection. Resuming also translates the channel. */
  setMuted(isMuted: boolean): Promise<void>;
  /** Handle the pushes that arrive in the foreground. One is shown only if `handler` returns true. */
  onMessage(handler: (message: PushMessage) => boolean): Unsubscribe;
  /** Handle each tap once, including one from before the subscription, which launched the app. */
  onTap(handler: (message: PushMessage) => void): Unsubscribe;
  setBadgeCount(count: number): Promise<void>;
  /** Remove this app's notifications from the system's list. */
  dismissAll(): Promise<void>;
}
