import type { JobDetail, JobFilter } from '@sootline/api-client';
import { useEffect, useEffectEvent, useState } from 'react';

import type { PickerPhoto } from '@/components/photo-picker';
import { getAfterImages } from '@/lib/job-images';
import type { LocalPhoto } from '@/services/local-photos';
import { useServices } from '@/services/services-context';

export interface AfterPhotos {
  /** The saved and the added photos, without the removed ones. */
  photos: PickerPhoto[];
  photosToUpload: LocalPhoto[];
  imageIdsToDelete: string[];
  addPhoto: (photo: LocalPhoto) => void;
  removePhoto: (photoId: string) => void;
}

/**
 * Hold the unsaved changes to a filter's after photos. They are compared with `job`, so after a
 * save that failed halfway only the remainder is sent again.
 */
export function useAfterPhotos(job: JobDetail, filter: JobFilter): AfterPhotos {
  const { localFiles } = useServices();
  const [addedPhotos, setAddedPhotos] = useState<LocalPhoto[]>([]);
  const [removedIds, setRemovedIds] = useState<string[]>([]);

  const deleteLocalFiles = useEffectEvent(() => {
    for (const photo of addedPhotos) void localFiles.deleteFile(photo.path);
  });
  useEffect(() => () => deleteLocalFiles(), []);

  const savedImages = getAfterImages(job, filter);
  const savedIds = savedImages.map(({ id }) => id);
  const photosToUpload = addedPhotos.filter(
    ({ id }) => !savedIds.includes(id) && !removedIds.includes(id),
  );

  return {
    photos: [
      ...savedImages
        .filter(({ id }) => !removedIds.includes(id))
        .map(({ id, thumbnail_url }) => ({ id, uri: thumbnail_url })),
      ...photosToUpload.map(({ id, path }) => ({ id, uri: localFiles.getFileUri(path) })),
    ],
    photosToUpload,
    imageIdsToDelete: savedIds.filter((id) => removedIds.includes(id)),
    addPhoto: (photo) => setAddedPhotos((photos) => [...photos, photo]),
    removePhoto: (photoId) => setRemovedIds((ids) => [...ids, photoId]),
  };
}
