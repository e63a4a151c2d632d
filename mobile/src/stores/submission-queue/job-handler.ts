import { getJob, submitJob } from '@sootline/api-client';
import type { JobDetail } from '@sootline/api-client';
import type { QueryClient } from '@tanstack/react-query';

import type { JobDrafts } from '../drafts/job-drafts';
import { jobKeys } from '../query-cache/job-keys';
import { prependCachedRow } from './cached-pages';
import { ignoreNotFound, requireResponseId, sendWithPhotos } from './handler-steps';
import type { ItemHandler } from './item-handler';

export function createJobHandler(drafts: JobDrafts, queryClient: QueryClient): ItemHandler<'job'> {
  // A job that is in neither the queue nor the list looks lost, and would be entered again.
  function cacheJob(job: JobDetail): void {
    queryClient.setQueryData(jobKeys.getDetail(job.id), job);
    prependCachedRow(queryClient, jobKeys.getList({ tab: 'active' }), job);
    prependCachedRow(queryClient, jobKeys.getList({ tab: 'all' }), job);
  }

  return {
    async send(item, context) {
      const job = await sendWithPhotos(item, context, 'intake', (imageIds) =>
        submitJob(context.client, { ...item.payload, id: item.jobId, image_ids: imageIds }),
      );
      requireResponseId(job, item.jobId);
      cacheJob(job);
    },

    async hasArrived({ jobId }, client) {
      const job = await getJob(client, jobId).catch(ignoreNotFound);
      if (job === null) return false;
      requireResponseId(job, jobId);
      cacheJob(job);
      return true;
    },

    async complete({ jobId }) {
      void queryClient.invalidateQueries({ queryKey: jobKeys.all });
      await drafts.deleteDraft(jobId);
    },
  };
}
