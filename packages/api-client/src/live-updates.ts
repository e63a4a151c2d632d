import type { ApiClient } from './client';
import { hasErrorStatus } from './errors';
import { getMe } from './resources/accounts/me';

/** How often a client refetches while the socket is down. */
export const POLL_INTERVAL_MS = 10_000;

const UNAUTHORIZED_CLOSE_CODE = 4401;
const IDLE_TIMEOUT_MS = 20_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Each event names what to refetch. After `connection.ready`, that is everything. */
export type LiveEvent =
  | { type: 'connection.ready' }
  | { type: 'job.changed'; job_id: string }
  | { type: 'organisation.changed'; organisation_id: string }
  | { type: 'account.changed' }
  | { type: 'notifications.changed' };

/** The part of the WebSocket interface that browsers, React Native and the `ws` package share. */
export interface LiveSocket {
  addEventListener(type: 'open' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  addEventListener(type: 'close', listener: (event: { code?: number }) => void): void;
  send(data: string): void;
  close(): void;
}

export type LiveSocketConstructor = new (url: string) => LiveSocket;

export interface LiveUpdatesOptions {
  /** The server's HTTP origin, such as `https://sootline.example`. */
  baseUrl: string;
  WebSocket: LiveSocketConstructor;
  /** The session's client, which renews the access token. */
  client: ApiClient;
  getAccessToken(): string;
  onEvent(event: LiveEvent): void;
  /** Events are missed while `isConnected` is false, as it is at first, so the caller polls. */
  onConnectionChange(isConnected: boolean): void;
}

export interface LiveUpdates {
  /** Ping an open connection, or skip the retry delay. For a change of network or foreground. */
  checkConnection(): void;
  /** Disconnect for good. No callback runs afterwards. */
  close(): void;
}

/** Connect to the server's invalidation events, and reconnect until closed or signed out. */
export function connectLiveUpdates(options: LiveUpdatesOptions): LiveUpdates {
  const url = `${options.baseUrl.replace(/^http/, 'ws')}/ws`;
  let socket: LiveSocket | null = null;
  let isConnected = false;
  let isClosed = false;
  let failureCount = 0;
  // The retry delay, the idle timeout and the response timeout never overlap.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function setConnected(value: boolean): void {
    if (value === isConnected) return;
    isConnected = value;
    options.onConnectionChange(value);
  }

  function openSocket(): void {
    const newSocket = new options.WebSocket(url);
    socket = newSocket;
    startTimer(handleDisconnect, RESPONSE_TIMEOUT_MS);
    newSocket.addEventListener('open', () => {
      newSocket.send(JSON.stringify({ type: 'authenticate', token: options.getAccessToken() }));
    });
    newSocket.addEventListener('message', ({ data }) => {
      if (socket === newSocket) handleMessage(JSON.parse(String(data)));
    });
    newSocket.addEventListener('close', ({ code }) => {
      if (socket === newSocket) void handleDisconnect(code);
    });
    // `close` follows every `error`, but the `ws` package throws one that has no listener.
    newSocket.addEventListener('error', () => undefined);
  }

  function closeSocket(): void {
    const formerSocket = socket;
    socket = null;
    clearTimeout(timer);
    formerSocket?.close();
  }

  function handleMessage(message: LiveEvent | { type: 'pong' }): void {
    startTimer(sendPing, IDLE_TIMEOUT_MS);
    if (message.type === 'pong') return;
    if (message.type === 'connection.ready') {
      failureCount = 0;
      setConnected(true);
    }
    options.onEvent(message);
  }

  // A connection that dies silently raises no event, and scripts cannot see protocol-level pings.
  function sendPing(): void {
    startTimer(handleDisconnect, RESPONSE_TIMEOUT_MS);
    socket?.send(JSON.stringify({ type: 'ping' }));
  }

  async function handleDisconnect(closeCode?: number): Promise<void> {
    closeSocket();
    setConnected(false);
    if (closeCode === UNAUTHORIZED_CLOSE_CODE) await renewAccessToken();
    if (!isClosed && !socket) startTimer(openSocket, getRetryDelayMs(failureCount++));
  }

  async function renewAccessToken(): Promise<void> {
    try {
      // Any authenticated request joins the client's shared refresh, or ends a revoked session.
      await getMe(options.client);
    } catch (error) {
      if (hasErrorStatus(error, 401)) closeConnection();
    }
  }

  function checkConnection(): void {
    if (isClosed) return;
    if (!socket) openSocket();
    else if (isConnected) sendPing();
  }

  function closeConnection(): void {
    isClosed = true;
    closeSocket();
  }

  openSocket();
  return { checkConnection, close: closeConnection };
}

/** Exponential backoff with jitter, so that clients do not all return at once after a restart. */
function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}
