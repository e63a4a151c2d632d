import { uploadJobImage } from '@sootline/api-client';
import type { ApiClient, JobImage, UploadOptions } from '@sootline/api-client';

import type { LocalFileService } from './local-files';

/** A resized JPEG in durable storage. `id` is also the image's id on the server. */
export interface LocalPhoto {
  id: string;
  path: string;
}

export interface PhotoUpload {
  jobId: string;
  photo: LocalPhoto;
  kind: JobImage['kind'];
  filterId?: string;
}

export async function uploadLocalPhoto(
  client: ApiClient,
  localFiles: LocalFileService,
  { jobId, photo, kind, filterId }: PhotoUpload,
  options?: UploadOptions,
): Promise<JobImage> {
  const file = await localFiles.createUploadPart({
    uri: localFiles.getFileUri(photo.path),
    name: `${photo.id}.jpg`,
    mimeType: 'image/jpeg',
  });
  return uploadJobImage(client, jobId, { id: photo.id, kind, filter_id: filterId, file }, options);
}
