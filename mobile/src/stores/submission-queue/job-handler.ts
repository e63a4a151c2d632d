import { getJob, submitJob } from '@sootline/api-client';
import type { QueryClient } from '@tanstack/react-query';

import type { JobDrafts } from '../job-drafts';
import { jobKeys } from '../job-keys';
import { ignoreNotFound, requireResponseId, sendWithPhotos } from './handler-steps';
import type { ItemHandler } from './item-handler';

export function createJobHandler(drafts: JobDrafts, queryClient: QueryClient): ItemHandler<'job'> {
  return {
    async send(item, context) {
      const job = await sendWithPhotos(item, context, 'intake', (imageIds) =>
        submitJob(context.client, { ...item.payload, id: item.jobId, image_ids: imageIds }),
      );
      requireResponseId(job, item.jobId);
    },

    async hasArrived(item, client) {
      return (await getJob(client, item.jobId).catch(ignoreNotFound))?.id === item.jobId;
    },

    async complete(item) {
      // Awaited, so that the job is in the list before its queued card leaves.
      await queryClient.invalidateQueries({ queryKey: jobKeys.all });
      await drafts.deleteDraft(item.jobId);
    },
  };
}
