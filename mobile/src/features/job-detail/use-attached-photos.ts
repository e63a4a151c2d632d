import type { JobImage } from '@sootline/api-client';
import { useEffect, useEffectEvent, useRef, useState, type ComponentProps } from 'react';

import type { PhotoPicker } from '@/components/photo-picker';
import { uploadLocalPhoto, type LocalPhoto } from '@/services/local-photos';
import { useServices } from '@/services/services-context';
import { useApiClient } from '@/stores/account-context';

export interface AttachedPhotos {
  pickerProps: Omit<ComponentProps<typeof PhotoPicker>, 'maxCount'>;
  photoCount: number;
  /** Upload the photos that the server lacks, and return the ids of all. */
  uploadPhotos: () => Promise<string[]>;
}

/** The photos of a form that is sent at once, never queued. Their files are deleted on unmount. */
export function useAttachedPhotos(jobId: string, kind: JobImage['kind']): AttachedPhotos {
  const client = useApiClient();
  const { localFiles } = useServices();
  const [photos, setPhotos] = useState<LocalPhoto[]>([]);
  const uploadedIds = useRef(new Set<string>());

  function deleteFiles(discardedPhotos: LocalPhoto[]) {
    for (const { path } of discardedPhotos) void localFiles.deleteFile(path);
  }

  const deleteAllFiles = useEffectEvent(() => deleteFiles(photos));
  useEffect(() => () => deleteAllFiles(), []);

  function removePhoto(photoId: string) {
    deleteFiles(photos.filter(({ id }) => id === photoId));
    setPhotos((current) => current.filter(({ id }) => id !== photoId));
  }

  async function uploadPhotos() {
    for (const photo of photos.filter(({ id }) => !uploadedIds.current.has(id))) {
      await uploadLocalPhoto(client, localFiles, { jobId, photo, kind });
      uploadedIds.current.add(photo.id);
    }
    return photos.map(({ id }) => id);
  }

  return {
    pickerProps: {
      targetKey: `${kind}:${jobId}`,
      photos: photos.map(({ id, path }) => ({ id, uri: localFiles.getFileUri(path) })),
      onAdd: (photo) => setPhotos((current) => [...current, photo]),
      onRemove: removePhoto,
    },
    photoCount: photos.length,
    uploadPhotos,
  };
}
