import type { ErrorItem, JobSubmissionRequest } from '@sootline/api-client';

import type { QcValues } from '@/lib/qc-values';
import type { LocalPhoto } from '@/services/local-photos';

/** The payload of each kind of item. A new kind adds a row here, and a handler file. */
export interface QueuePayloads {
  job: Omit<JobSubmissionRequest, 'id' | 'image_ids'>;
  qc: { filterId: string; roundNumber: number; values: QcValues; removedImageIds: string[] };
  /** `ticketNumber` names the job after the user has lost access to it. */
  comment: { text: string; ticketNumber: string };
}

export type QueueItemKind = keyof QueuePayloads;

export interface QueuedPhoto extends LocalPhoto {
  status: 'pending' | 'sent' | 'failed';
}

/** A write that is persisted first and sent later. Sending it twice must have the effect of once. */
export type QueueItem<Kind extends QueueItemKind = QueueItemKind> = {
  [EachKind in Kind]: {
    id: string;
    kind: EachKind;
    jobId: string;
    payload: QueuePayloads[EachKind];
    photos: QueuedPhoto[];
    /** An item waits while an earlier one with the same key is refused. */
    sequenceKey?: string;
    /** Set before the final request: from then on, the server may have applied the write. */
    mayHaveArrived?: boolean;
    /** Why the server refused the item. The queue skips it until the user retries or edits it. */
    refusal?: ErrorItem[];
  };
}[Kind];

/** The fields that change while an item is queued. */
export type QueueItemProgress = Partial<Pick<QueueItem, 'photos' | 'mayHaveArrived' | 'refusal'>>;

export function toQueuedPhotos(photos: LocalPhoto[]): QueuedPhoto[] {
  return photos.map((photo) => ({ ...photo, status: 'pending' }));
}
