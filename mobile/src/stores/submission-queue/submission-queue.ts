import { ApiError } from '@sootline/api-client';
import type { ApiClient } from '@sootline/api-client';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { createSerialExecutor } from '@/lib/serial-executor';
import type { LocalFileService } from '@/services/local-files';
import type { KeyValueStorage } from '@/services/storage';

import { createPersistedStore } from '../persisted-store';
import type { PersistedStore } from '../persisted-store';
import { getHandler } from './item-handler';
import type { ItemHandlers } from './item-handler';
import type { QueueItem, QueueItemProgress } from './queue-item';
import { createSendContext } from './send-context';
import type { UploadProgress } from './send-context';

// Change the version when QueueItem changes incompatibly, and migrate the earlier key.
const QUEUE_KEY = 'submission-queue/v1';
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 120_000;

export interface QueueActivity {
  sendingItemId: string | null;
  /** The item whose last attempt failed, and which is waiting for the backoff delay. */
  failedItemId: string | null;
  uploadProgress: UploadProgress | null;
}

export interface SubmissionQueue extends Pick<PersistedStore<QueueItem[]>, 'state' | 'load'> {
  activity: StoreApi<QueueActivity>;
  /** Resolve when the item is persisted. An item whose id is already queued is ignored. */
  enqueueItem(item: QueueItem): Promise<void>;
  /** Clear the item's refusal, and send the queue without waiting for the backoff delay. */
  retryItem(itemId: string): Promise<void>;
  /**
   * Take the item out of the queue, after `onWithdraw` has saved what it needs. Return false when
   * the write has already arrived. Reject, keeping the item, when the server cannot confirm which.
   */
  withdrawItem(itemId: string, onWithdraw?: (item: QueueItem) => Promise<void>): Promise<boolean>;
  /** Send now, with the backoff reset. The queue starts paused. */
  resume(): void;
  /** Abort the current upload and send nothing more. */
  pause(): void;
}

interface Dependencies {
  storage: KeyValueStorage;
  client: ApiClient;
  localFiles: LocalFileService;
  handlers: ItemHandlers;
}

/** Return true when repeating the request is pointless until the user acts. */
function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.isTransient) return false;
  // After a 401 the item waits for the next sign-in. An unexpected response is a proxy's page.
  return error.status === 413 || (error.status !== 401 && error.code !== 'unexpected_response');
}

function findNextItem(items: QueueItem[]): QueueItem | undefined {
  const refusedKeys = items.flatMap(({ refusal, sequenceKey }) => (refusal && sequenceKey) ?? []);
  return items.find(
    ({ refusal, sequenceKey }) => !refusal && !(sequenceKey && refusedKeys.includes(sequenceKey)),
  );
}

export function createSubmissionQueue(dependencies: Dependencies): SubmissionQueue {
  const { storage, client, localFiles, handlers } = dependencies;
  const store = createPersistedStore<QueueItem[]>(storage, QUEUE_KEY, []);
  const activity = createStore<QueueActivity>(() => ({
    sendingItemId: null,
    failedItemId: null,
    uploadProgress: null,
  }));
  const runSerially = createSerialExecutor();
  let abortController = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isPaused = true;

  function updateItem(itemId: string, changes: QueueItemProgress): Promise<void> {
    return store.update((items) =>
      items.map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
    );
  }

  function removeItem(itemId: string): Promise<void> {
    return store.update((items) => items.filter((item) => item.id !== itemId));
  }

  async function completeItem(item: QueueItem): Promise<void> {
    await getHandler(handlers, item).complete(item);
    await removeItem(item.id);
  }

  async function sendItem(item: QueueItem, signal: AbortSignal): Promise<void> {
    const context = createSendContext(item, {
      client,
      localFiles,
      signal,
      updateItem: (changes) => updateItem(item.id, changes),
      setUploadProgress: (uploadProgress) => activity.setState({ uploadProgress }),
    });
    activity.setState({ sendingItemId: item.id, failedItemId: null });
    try {
      await getHandler(handlers, item).send(item, context);
      await completeItem(item);
    } catch (error) {
      if (!isRefusal(error)) {
        activity.setState({ failedItemId: signal.aborted ? null : item.id });
        throw error;
      }
      await updateItem(item.id, { refusal: error.errors });
    } finally {
      activity.setState({ sendingItemId: null });
    }
  }

  async function sendItemsInOrder(signal: AbortSignal): Promise<void> {
    clearTimeout(retryTimer);
    try {
      for (;;) {
        const item = findNextItem(await store.load());
        if (!item || signal.aborted) return;
        await sendItem(item, signal);
        retryDelayMs = FIRST_RETRY_DELAY_MS;
      }
    } catch {
      if (signal.aborted) return;
      retryTimer = setTimeout(scheduleSending, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  function scheduleSending(): void {
    const { signal } = abortController;
    if (!isPaused) void runSerially(() => sendItemsInOrder(signal));
  }

  function interruptSending(): void {
    clearTimeout(retryTimer);
    abortController.abort();
    abortController = new AbortController();
  }

  return {
    state: store.state,
    load: store.load,
    activity,

    async enqueueItem(item) {
      await store.update((items) =>
        items.some(({ id }) => id === item.id) ? items : [...items, item],
      );
      scheduleSending();
    },

    async retryItem(itemId) {
      await updateItem(itemId, { refusal: undefined });
      scheduleSending();
    },

    withdrawItem(itemId, onWithdraw) {
      interruptSending();
      return runSerially(async () => {
        const item = (await store.load()).find(({ id }) => id === itemId);
        if (!item) return false;
        if (item.mayHaveArrived && (await getHandler(handlers, item).hasArrived?.(item, client))) {
          await completeItem(item);
          return false;
        }
        await onWithdraw?.(item);
        await removeItem(itemId);
        return true;
      }).finally(scheduleSending);
    },

    resume() {
      isPaused = false;
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      scheduleSending();
    },

    pause() {
      isPaused = true;
      interruptSending();
    },
  };
}
