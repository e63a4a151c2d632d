import { deleteJobImage, updateQcValues } from '@sootline/api-client';
import type { JobFilter, QcValuesUpdate } from '@sootline/api-client';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { refreshJob } from '@/hooks/job-queries';
import { uploadLocalPhoto, type LocalPhoto } from '@/services/local-photos';
import { useServices } from '@/services/services-context';
import { useApiClient } from '@/stores/account-context';

export interface QcChanges {
  /** Undefined when only photos changed. */
  values: QcValuesUpdate | undefined;
  photosToUpload: LocalPhoto[];
  imageIdsToDelete: string[];
}

interface SaveQcOptions {
  jobId: string;
  filterId: string;
  /** Called before the photos are sent, with the filter at its new version. */
  onValuesSaved: (filter: JobFilter) => void;
}

/** Every write of QC Entry. The job is refetched before the mutation settles, also on failure. */
export function useSaveQc({
  jobId,
  filterId,
  onValuesSaved,
}: SaveQcOptions): UseMutationResult<void, Error, QcChanges> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { localFiles } = useServices();

  return useMutation({
    mutationFn: async ({ values, photosToUpload, imageIdsToDelete }: QcChanges) => {
      // Values go first: they are small, and a version conflict then changes nothing.
      if (values) onValuesSaved(await updateQcValues(client, jobId, filterId, values));
      // Deletions precede uploads, which keeps the round within its image limit.
      for (const imageId of imageIdsToDelete) await deleteJobImage(client, jobId, imageId);
      for (const photo of photosToUpload) {
        await uploadLocalPhoto(client, localFiles, { jobId, photo, kind: 'after', filterId });
      }
    },
    onSettled: () => refreshJob(queryClient, jobId),
  });
}
