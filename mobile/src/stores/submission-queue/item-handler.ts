import type { ApiClient } from '@sootline/api-client';

import type { PhotoUpload } from '@/services/local-photos';

import type { QueueItem, QueueItemKind } from './queue-item';

/** What the queue provides to a handler for one item. Each change is persisted before it resolves. */
export interface SendContext {
  client: ApiClient;
  /** Upload the item's unsent photos. Reject unless all of them are then on the server. */
  uploadPhotos(target: Omit<PhotoUpload, 'jobId' | 'photo'>): Promise<void>;
  markPhotosUnsent(photoIds: string[]): Promise<void>;
  markMayHaveArrived(): Promise<void>;
}

/** The app can end at any `await`, and the next launch repeats `send` and `complete`. */
export interface ItemHandler<Kind extends QueueItemKind> {
  send(item: QueueItem<Kind>, context: SendContext): Promise<void>;
  /** Ask the server whether an earlier `send` took effect. Needed with `markMayHaveArrived`. */
  hasArrived?(item: QueueItem<Kind>, client: ApiClient): Promise<boolean>;
  /** Delete the item's local data and refresh what the write changed. */
  complete(item: QueueItem<Kind>): Promise<void>;
}

export type ItemHandlers = { [Kind in QueueItemKind]: ItemHandler<Kind> };

export function getHandler<Kind extends QueueItemKind>(
  handlers: ItemHandlers,
  item: QueueItem<Kind>,
): ItemHandler<Kind> {
  return handlers[item.kind];
}
