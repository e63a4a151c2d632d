import type { LiveEvent, LiveSocket, LiveSocketConstructor } from '@sootline/api-client';

type Listener = (event: { data: unknown; code?: number }) => void;

export interface FakeSocketServer {
  /** Its connections stay pending, so the app polls, until a test sends `connection.ready`. */
  WebSocket: LiveSocketConstructor;
  sendEvent(event: LiveEvent): void;
}

export function createFakeSocketServer(): FakeSocketServer {
  const messageListeners = new Map<LiveSocket, Listener>();

  class FakeWebSocket implements LiveSocket {
    addEventListener(type: string, listener: Listener): void {
      if (type === 'message') messageListeners.set(this, listener);
    }

    send(): void {}

    close(): void {
      messageListeners.delete(this);
    }
  }

  return {
    WebSocket: FakeWebSocket,
    sendEvent: (event) =>
      messageListeners.forEach((listener) => listener({ data: JSON.stringify(event) })),
  };
}
