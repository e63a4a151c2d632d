import { ApiError } from '@sootline/api-client';
import type { ApiClient } from '@sootline/api-client';

import type { LocalFileService } from '@/services/local-files';
import { uploadLocalPhoto } from '@/services/local-photos';
import type { PhotoUpload } from '@/services/local-photos';

import { requireResponseId } from './handler-steps';
import type { SendContext } from './item-handler';
import type { QueuedPhoto, QueueItem, QueueItemProgress } from './queue-item';

export interface UploadProgress {
  photoId: string;
  /** From 0 to 1. */
  fraction: number;
}

interface Dependencies {
  client: ApiClient;
  localFiles: LocalFileService;
  signal: AbortSignal;
  updateItem(changes: QueueItemProgress): Promise<void>;
  setUploadProgress(progress: UploadProgress | null): void;
}

export function createSendContext(item: QueueItem, dependencies: Dependencies): SendContext {
  const { client, localFiles, signal, updateItem, setUploadProgress } = dependencies;
  let { photos } = item;

  async function setPhotoStatus(photoIds: string[], status: QueuedPhoto['status']): Promise<void> {
    photos = photos.map((photo) => (photoIds.includes(photo.id) ? { ...photo, status } : photo));
    await updateItem({ photos });
  }

  async function uploadPhoto(upload: PhotoUpload): Promise<void> {
    const { id: photoId, path } = upload.photo;
    // React Native reports a missing file as a network error, which would be retried without end.
    if (!localFiles.hasFile(path)) {
      const detail = `No file exists at ${path}.`;
      throw new ApiError(400, [{ code: 'local_file_missing', detail, attr: 'file' }]);
    }
    setUploadProgress({ photoId, fraction: 0 });
    try {
      const image = await uploadLocalPhoto(client, localFiles, upload, {
        signal,
        onUploadProgress: ({ progress = 0 }) => setUploadProgress({ photoId, fraction: progress }),
      });
      requireResponseId(image, photoId);
      await setPhotoStatus([photoId], 'sent');
    } finally {
      setUploadProgress(null);
    }
  }

  return {
    client,

    async uploadPhotos(target) {
      const errors: unknown[] = [];
      for (const photo of photos.filter(({ status }) => status !== 'sent')) {
        try {
          await uploadPhoto({ jobId: item.jobId, photo, ...target });
        } catch (error) {
          if (signal.aborted) throw error;
          await setPhotoStatus([photo.id], 'failed');
          errors.push(error);
        }
      }
      if (errors.length > 0) throw errors[0];
    },

    markPhotosUnsent: (photoIds) => setPhotoStatus(photoIds, 'pending'),

    async markMayHaveArrived() {
      if (signal.aborted) throw new Error(`Sending of item ${item.id} was interrupted.`);
      await updateItem({ mayHaveArrived: true });
    },
  };
}
