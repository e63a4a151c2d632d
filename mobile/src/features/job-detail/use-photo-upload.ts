import type { JobImage } from '@sootline/api-client';
import { useRef } from 'react';

import { uploadLocalPhoto, type LocalPhoto } from '@/services/local-photos';
import { useServices } from '@/services/services-context';
import { useApiClient } from '@/stores/account-context';

/** Return a function that uploads the photos not yet uploaded, and resolves to the ids of all. */
export function usePhotoUpload(
  jobId: string,
  kind: JobImage['kind'],
): (photos: LocalPhoto[]) => Promise<string[]> {
  const client = useApiClient();
  const { localFiles } = useServices();
  const uploadedIds = useRef(new Set<string>());

  return async (photos) => {
    for (const photo of photos.filter(({ id }) => !uploadedIds.current.has(id))) {
      await uploadLocalPhoto(client, localFiles, { jobId, photo, kind });
      uploadedIds.current.add(photo.id);
    }
    return photos.map(({ id }) => id);
  };
}
