import type { PushAdapter, PushMessage } from '@/notifications/push-adapter';

interface FakePush extends PushAdapter {
  isPermitted: boolean;
  isMuted: boolean;
  promptCount: number;
  token: string;
  badgeCount: number;
  /** The system's notification list. */
  shownMessages: PushMessage[];
  /** Deliver a script of pushes, in order, as if the app were in the foreground. */
  emitMessages(...messages: PushMessage[]): void;
  /** A tap that finds no subscriber is kept for the next one, as on a phone. */
  tapMessage(message: PushMessage): void;
  rotateToken(): void;
}

export function createFakePush(
  platform: PushAdapter['platform'],
  createId: () => string,
): FakePush {
  let tokenListener: ((token: string) => void) | null = null;
  let messageHandler: ((message: PushMessage) => boolean) | null = null;
  let tapHandler: ((message: PushMessage) => void) | null = null;
  let pendingTap: PushMessage | null = null;

  const fake: FakePush = {
    platform,
    isPermitted: true,
    isMuted: false,
    promptCount: 0,
    token: createId(),
    badgeCount: 0,
    shownMessages: [],

    hasPermission: async () => fake.isPermitted,
    requestPermission: async () => void (fake.promptCount += 1),
    async getToken() {
      tokenListener?.(fake.token);
      return fake.token;
    },
    onToken(listener) {
      tokenListener = listener;
      return () => (tokenListener = null);
    },
    // The token stays, as it does on an Android phone without a connection.
    async deleteToken() {},
    setMuted: async (isMuted) => void (fake.isMuted = isMuted),
    onMessage(handler) {
      messageHandler = handler;
      return () => (messageHandler = null);
    },
    onTap(handler) {
      tapHandler = handler;
      if (pendingTap) fake.tapMessage(pendingTap);
      return () => (tapHandler = null);
    },
    setBadgeCount: async (count) => void (fake.badgeCount = count),
    dismissAll: async () => void (fake.shownMessages = []),

    emitMessages(...messages) {
      fake.shownMessages.push(...messages.filter((message) => messageHandler?.(message)));
    },
    tapMessage(message) {
      pendingTap = tapHandler ? null : message;
      tapHandler?.(message);
    },
    rotateToken() {
      fake.token = createId();
      tokenListener?.(fake.token);
    },
  };
  return fake;
}
