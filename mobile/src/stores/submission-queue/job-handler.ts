import { getJob, hasErrorCode, hasErrorStatus, submitJob } from '@sootline/api-client';
import type { ErrorItem } from '@sootline/api-client';
import type { QueryClient } from '@tanstack/react-query';

import type { JobDrafts } from '../job-drafts';
import { jobKeys } from '../job-keys';
import type { ItemHandler, SendContext } from './item-handler';
import type { QueueItem } from './queue-item';

async function uploadAndSubmit(item: QueueItem<'job'>, context: SendContext): Promise<void> {
  await context.uploadPhotos({ kind: 'intake' });
  await context.markMayHaveArrived();
  const imageIds = item.photos.map((photo) => photo.id);
  const job = await submitJob(context.client, {
    ...item.payload,
    id: item.jobId,
    image_ids: imageIds,
  });
  // A captive portal answers 200 to any request, and the local copy is deleted after this point.
  if (job.id !== item.jobId) throw new Error(`POST /jobs did not return job ${item.jobId}.`);
}

function listMissingPhotoIds({ photos }: QueueItem<'job'>, errors: ErrorItem[]): string[] {
  return photos
    .filter((_, index) => errors.some(({ attr }) => attr === `image_ids.${index}`))
    .map((photo) => photo.id);
}

export function createJobHandler(drafts: JobDrafts, queryClient: QueryClient): ItemHandler<'job'> {
  return {
    async send(item, context) {
      try {
        await uploadAndSubmit(item, context);
      } catch (error) {
        if (!hasErrorCode(error, 'missing_image')) throw error;
        // The server deletes images that no job has attached after 30 days.
        await context.markPhotosUnsent(listMissingPhotoIds(item, error.errors));
        await uploadAndSubmit(item, context);
      }
    },

    async hasArrived(item, client) {
      try {
        return (await getJob(client, item.jobId)).id === item.jobId;
      } catch (error) {
        if (hasErrorStatus(error, 404)) return false;
        throw error;
      }
    },

    async complete(item) {
      // Awaited, so that the job is in the list before its queued card leaves.
      await queryClient.invalidateQueries({ queryKey: jobKeys.all });
      await drafts.deleteDraft(item.jobId);
    },
  };
}
