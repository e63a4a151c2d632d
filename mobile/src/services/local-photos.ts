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
  /** The QC round in which an after photo was taken. */
  roundNumber?: number;
}

/** Return the directory that holds every local file of the account. */
export function getAccountDirectory(accountId: string): string {
  return `accounts/${accountId}`;
}

export async function uploadLocalPhoto(
  client: ApiClient,
  localFiles: LocalFileService,
  { jobId, photo, kind, filterId, roundNumber }: PhotoUpload,
  options?: UploadOptions,
): Promise<JobImage> {
  const file = await localFiles.createUploadPart({
    uri: localFiles.getFileUri(photo.path),
    name: `${photo.id}.jpg`,
    mimeType: 'image/jpeg',
  });
  const fields = { id: photo.id, kind, filter_id: filterId, round_number: roundNumber, file };
  return uploadJobImage(client, jobId, fields, options);
}

export async function deleteLocalPhotos(
  localFiles: LocalFileService,
  photos: LocalPhoto[],
): Promise<void> {
  await Promise.all(photos.map(({ path }) => localFiles.deleteFile(path)));
}
