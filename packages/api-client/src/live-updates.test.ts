import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createApiClient } from './client';
import { ApiError } from './errors';
import { connectLiveUpdates } from './live-updates';

let sockets: FakeSocket[];

class FakeSocket extends EventTarget {
  sentMessages: unknown[] = [];
  close = vi.fn();

  constructor(readonly url: string) {
    super();
    sockets.push(this);
  }

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  emit(type: string, fields = {}) {
    this.dispatchEvent(Object.assign(new Event(type), fields));
  }

  receive(message: object) {
    this.emit('message', { data: JSON.stringify(message) });
  }

  accept() {
    this.emit('open');
    this.receive({ type: 'connection.ready' });
  }
}

function connect() {
  const client = createApiClient({ baseUrl: '' });
  let accessToken = 'first';
  const request = vi.spyOn(client, 'get').mockImplementation(async () => {
    accessToken = 'renewed';
    return { data: {} };
  });
  const callbacks = { onEvent: vi.fn(), onConnectionChange: vi.fn() };
  const liveUpdates = connectLiveUpdates({
    baseUrl: 'https://sootline.example',
    WebSocket: FakeSocket,
    client,
    getAccessToken: () => accessToken,
    ...callbacks,
  });
  return { liveUpdates, request, ...callbacks };
}

async function disconnectLatestSocket(code = 1006) {
  sockets.at(-1)!.emit('close', { code });
  const startTime = Date.now();
  await vi.advanceTimersByTimeAsync(0);
  await vi.advanceTimersToNextTimerAsync();
  return Date.now() - startTime;
}

beforeEach(() => {
  sockets = [];
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => vi.useRealTimers());

it('sends the token in the first message, not in the URL', () => {
  connect();

  sockets[0].emit('open');

  expect(sockets[0].url).toBe('wss://sootline.example/ws');
  expect(sockets[0].sentMessages).toEqual([{ type: 'authenticate', token: 'first' }]);
});

it('is not connected until the server accepts the token', () => {
  const { onConnectionChange } = connect();

  sockets[0].emit('open');

  expect(onConnectionChange).not.toHaveBeenCalled();
});

it('forwards events, but not pongs', () => {
  const { onEvent } = connect();
  sockets[0].accept();

  sockets[0].receive({ type: 'pong' });
  sockets[0].receive({ type: 'job.changed', job_id: '7' });

  expect(onEvent.mock.calls.flat()).toEqual([
    { type: 'connection.ready' },
    { type: 'job.changed', job_id: '7' },
  ]);
});

it('doubles the retry delay up to 30 seconds', async () => {
  connect();
  const delays = [];

  for (let attempt = 0; attempt < 7; attempt++) delays.push(await disconnectLatestSocket());

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('resets the retry delay after a successful connection', async () => {
  connect();
  await disconnectLatestSocket();
  sockets[1].accept();

  expect(await disconnectLatestSocket()).toBe(1000);
});

it('reconnects with a renewed token after close code 4401', async () => {
  connect();

  await disconnectLatestSocket(4401);
  sockets[1].emit('open');

  expect(sockets[1].sentMessages).toEqual([{ type: 'authenticate', token: 'renewed' }]);
});

it.each([
  { status: 401, socketCount: 1 },
  { status: 503, socketCount: 2 },
])('has opened $socketCount sockets after a renewal fails with $status', async (example) => {
  const { request } = connect();
  request.mockRejectedValue(new ApiError(example.status, [{ code: '', detail: '', attr: null }]));

  await disconnectLatestSocket(4401);

  expect(sockets).toHaveLength(example.socketCount);
});

it('replaces a connection that does not answer a ping', async () => {
  const { onConnectionChange } = connect();
  sockets[0].accept();

  await vi.advanceTimersByTimeAsync(31_000);

  expect(onConnectionChange.mock.calls.flat()).toEqual([true, false]);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('keeps an idle connection that answers a ping', async () => {
  connect();
  sockets[0].accept();

  await vi.advanceTimersByTimeAsync(20_000);
  sockets[0].receive({ type: 'pong' });
  await vi.advanceTimersByTimeAsync(15_000);

  expect(sockets[0].sentMessages.at(-1)).toEqual({ type: 'ping' });
  expect(sockets[0].close).not.toHaveBeenCalled();
});

it('retries a connection that never opens', async () => {
  connect();

  await vi.advanceTimersByTimeAsync(11_000);

  expect(sockets).toHaveLength(2);
});

it('skips the retry delay on checkConnection', () => {
  const { liveUpdates } = connect();
  sockets[0].emit('close', { code: 1006 });

  liveUpdates.checkConnection();

  expect(sockets).toHaveLength(2);
});

it('neither reconnects nor forwards events after close', async () => {
  const { liveUpdates, onEvent } = connect();

  liveUpdates.close();
  sockets[0].receive({ type: 'account.changed' });
  await disconnectLatestSocket();

  expect(sockets).toHaveLength(1);
  expect(onEvent).not.toHaveBeenCalled();
});
