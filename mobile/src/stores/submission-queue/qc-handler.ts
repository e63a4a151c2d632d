import { deleteJobImage, getJob, hasErrorStatus, updateQcValues } from '@sootline/api-client';
import type { ApiClient } from '@sootline/api-client';
import type { QueryClient } from '@tanstack/react-query';

import { areQcValuesEqual } from '@/lib/qc-values';

import type { QcDrafts } from '../drafts/qc-drafts';
import { storeJob } from '../query-cache/job-cache';
import { jobKeys } from '../query-cache/job-keys';
import { ignoreNotFound, requireResponseId } from './handler-steps';
import type { ItemHandler, SendContext } from './item-handler';
import type { QueueItem } from './queue-item';

export function createQcHandler(
  drafts: QcDrafts,
  client: ApiClient,
  queryClient: QueryClient,
): ItemHandler<'qc'> {
  async function sendChanges({ jobId, payload }: QueueItem<'qc'>, context: SendContext) {
    const { filterId, roundNumber, values, removedImageIds } = payload;
    // Read at each attempt, because an earlier write of this phone advances the version.
    const baseFilter = (await drafts.findDraft(filterId))?.baseFilter;
    // Values go first: they are small, and a version conflict then changes nothing.
    if (baseFilter && !areQcValuesEqual(values, baseFilter)) {
      const savedFilter = await updateQcValues(client, jobId, filterId, {
        ...values,
        version: baseFilter.version,
        round_number: roundNumber,
        // The form asks about an increase before it queues the values.
        is_increase_confirmed: true,
      });
      requireResponseId(savedFilter, filterId);
      // A repeat after a rework succeeds too, and returns the next round, which is not the draft's.
      if (savedFilter.round_number === roundNumber) await drafts.rebaseDraft(savedFilter);
    }
    // Deletions precede uploads, which keeps the round within its image limit.
    for (const imageId of removedImageIds) {
      await deleteJobImage(client, jobId, imageId).catch(ignoreNotFound);
    }
    await context.uploadPhotos({ kind: 'after', filterId, roundNumber });
  }

  return {
    async send(item, context) {
      try {
        await sendChanges(item, context);
      } catch (error) {
        // The screens explain a refusal with the job's present state.
        if (hasErrorStatus(error, 404) || hasErrorStatus(error, 409)) {
          await queryClient.invalidateQueries({ queryKey: jobKeys.all });
        }
        throw error;
      }
    },

    async complete({ id, jobId, payload, photos }) {
      // The cache must hold the result before the draft goes, also when no screen shows the job.
      // Otherwise the next edit offline would start from the old values and version.
      const job = await getJob(client, jobId).catch(ignoreNotFound);
      if (job !== null) requireResponseId(job, jobId);
      await storeJob(queryClient, jobId, job);
      await drafts.confirmItem(payload.filterId, id, {
        uploadedIds: photos.map((photo) => photo.id),
        removedIds: payload.removedImageIds,
      });
    },
  };
}
