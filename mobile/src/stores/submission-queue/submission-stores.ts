import type { ApiClient } from '@sootline/api-client';
import type { QueryClient } from '@tanstack/react-query';

import { deleteLocalPhotos } from '@/services/local-photos';
import type { Services } from '@/services/services';
import type { KeyValueStorage } from '@/services/storage';

import { createFormDrafts } from '../drafts/form-drafts';
import type { FormDrafts } from '../drafts/form-drafts';
import { createJobDrafts } from '../drafts/job-drafts';
import type { JobDrafts } from '../drafts/job-drafts';
import type { JobFormValues } from '../drafts/job-form-values';
import { createPhotoImports } from '../drafts/photo-imports';
import type { PhotoImports } from '../drafts/photo-imports';
import { createQcDrafts } from '../drafts/qc-drafts';
import type { QcDrafts } from '../drafts/qc-drafts';
import { createCommentHandler } from './comment-handler';
import { createJobHandler } from './job-handler';
import { createQcHandler } from './qc-handler';
import { createQcSubmissions } from './qc-submissions';
import type { QcSubmissions } from './qc-submissions';
import { toQueuedPhotos } from './queue-item';
import type { QueuePayloads } from './queue-item';
import { createSubmissionQueue } from './submission-queue';
import type { SubmissionQueue } from './submission-queue';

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
