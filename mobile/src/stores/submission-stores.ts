import type { ApiClient } from '@sootline/api-client';
import type { QueryClient } from '@tanstack/react-query';

import { deleteLocalPhotos } from '@/services/local-photos';
import type { Services } from '@/services/services';
import type { KeyValueStorage } from '@/services/storage';

import { createFormDrafts } from './form-drafts';
import type { FormDrafts } from './form-drafts';
import { createJobDrafts } from './job-drafts';
import type { JobDrafts } from './job-drafts';
import type { JobFormValues } from './job-form-values';
import { createPhotoImports } from './photo-imports';
import type { PhotoImports } from './photo-imports';
import { createQcDrafts } from './qc-drafts';
import type { QcDrafts } from './qc-drafts';
import { createQcSubmissions } from './qc-submissions';
import type { QcSubmissions } from './qc-submissions';
import { createCommentHandler } from './submission-queue/comment-handler';
import { createJobHandler } from './submission-queue/job-handler';
import { createQcHandler } from './submission-queue/qc-handler';
import { toQueuedPhotos } from './submission-queue/queue-item';
import type { QueuePayloads } from './submission-queue/queue-item';
import { createSubmissionQueue } from './submission-queue/submission-queue';
import type { SubmissionQueue } from './submission-queue/submission-queue';

/** One account's work that is not yet on the server. */
export interface SubmissionStores extends QcSubmissions {
  queue: SubmissionQueue;
  drafts: JobDrafts;
  qcDrafts: QcDrafts;
  formDrafts: FormDrafts;
  photoImports: PhotoImports;
  /** Queue the draft's job. `payload` is the parsed form of `values`. */
  submitDraft(localId: string, values: JobFormValues, payload: QueuePayloads['job']): Promise<void>;
  /** Make a queued job an editable draft again. Return false when the job has already arrived. */
  returnToDraft(localId: string): Promise<boolean>;
  /** Delete a queued comment and its photo files. Return false when it has already arrived. */
  discardComment(commentId: string): Promise<boolean>;
}

interface Dependencies extends Pick<Services, 'createId' | 'localFiles' | 'photos'> {
  accountId: string;
  client: ApiClient;
  queryClient: QueryClient;
  /** Scoped to the account. */
  storage: KeyValueStorage;
}

export function createSubmissionStores(dependencies: Dependencies): SubmissionStores {
  const { client, createId, localFiles, queryClient, storage } = dependencies;
  const drafts = createJobDrafts(storage, localFiles);
  const qcDrafts = createQcDrafts(storage, localFiles);
  const handlers = {
    job: createJobHandler(drafts, queryClient),
    qc: createQcHandler(qcDrafts, client, queryClient),
    comment: createCommentHandler(localFiles, queryClient),
  };
  const queue = createSubmissionQueue({ storage, client, localFiles, handlers });

  return {
    queue,
    drafts,
    qcDrafts,
    formDrafts: createFormDrafts(storage, localFiles),
    photoImports: createPhotoImports(dependencies),
    ...createQcSubmissions(qcDrafts, queue, createId),

    async submitDraft(localId, values, payload) {
      const photos = toQueuedPhotos(values.photos);
      await drafts.saveDraft(localId, values);
      await queue.enqueueItem({ id: localId, kind: 'job', jobId: localId, payload, photos });
    },

    returnToDraft: (localId) =>
      queue.withdrawItem(localId, ({ refusal, photos }) => {
        const failedPhotos = refusal ? photos.filter(({ status }) => status === 'failed') : [];
        return drafts.markReturned(localId, {
          errors: refusal ?? [],
          failedPhotoIds: failedPhotos.map((photo) => photo.id),
        });
      }),

    discardComment: (commentId) =>
      queue.withdrawItem(commentId, ({ photos }) => deleteLocalPhotos(localFiles, photos)),
  };
}
