import type { QcValues } from '@/lib/qc-values';

import { listKeptPhotos } from '../drafts/qc-drafts';
import type { QcDraft, QcDrafts } from '../drafts/qc-drafts';
import { toQueuedPhotos } from './queue-item';
import type { QueueItem } from './queue-item';
import type { SubmissionQueue } from './submission-queue';

export interface QcSubmissions {
  /**
   * Queue the draft's changes, in place of any refused ones. `values` is the parsed form of the
   * draft's input, and `changes` are applied to the draft first.
   */
  submitQc(initialDraft: QcDraft, values: QcValues, changes: Partial<QcDraft>): Promise<void>;
  /** Drop the filter's queued writes, its draft and the draft's photo files. */
  discardQc(filterId: string): Promise<void>;
}

/** Return the filter's writes in sending order. */
export function listQcItems(items: QueueItem[], filterId: string): QueueItem<'qc'>[] {
  return items.flatMap((item) =>
    item.kind === 'qc' && item.payload.filterId === filterId ? item : [],
  );
}

export function createQcSubmissions(
  drafts: QcDrafts,
  queue: SubmissionQueue,
  createId: () => string,
): QcSubmissions {
  async function loadItems(filterId: string): Promise<QueueItem<'qc'>[]> {
    return listQcItems(await queue.load(), filterId);
  }

  // Newest first: withdrawing a refused write releases the writes that wait behind it.
  async function withdrawItems(items: QueueItem[]): Promise<void> {
    for (const { id } of [...items].reverse()) await queue.withdrawItem(id);
  }

  return {
    async submitQc(initialDraft, values, changes) {
      const filterId = initialDraft.baseFilter.id;
      const earlierItems = await loadItems(filterId);
      if (earlierItems.some(({ refusal }) => refusal)) await withdrawItems(earlierItems);

      // Listed before the draft is read: a write that completes in between leaves the draft too.
      const queuedPhotoIds = (await loadItems(filterId)).flatMap(({ photos }) =>
        photos.map(({ id }) => id),
      );
      const itemId = createId();
      await drafts.editDraft(initialDraft, () => ({ ...changes, savedItemId: itemId }));
      const draft = await drafts.findDraft(filterId);
      if (!draft) throw new Error(`The draft of filter ${filterId} was discarded while saving.`);

      await queue.enqueueItem({
        id: itemId,
        kind: 'qc',
        jobId: draft.jobId,
        sequenceKey: filterId,
        payload: {
          filterId,
          roundNumber: draft.baseFilter.round_number,
          values,
          removedImageIds: draft.removedImageIds,
        },
        photos: toQueuedPhotos(
          listKeptPhotos(draft).filter(({ id }) => !queuedPhotoIds.includes(id)),
        ),
      });
    },

    async discardQc(filterId) {
      await withdrawItems(await loadItems(filterId));
      await drafts.deleteDraft(filterId);
    },
  };
}
