import type { ApiClient } from '../../client';
import type { ImageUploadRequest, JobImage } from '../../generated';
import { postMultipart } from '../../upload';
import type { UploadFile, UploadOptions } from '../../upload';

export type JobImageUpload = Omit<ImageUploadRequest, 'file'> & { file: UploadFile };

/** Upload an image. Repeating the call with the same `id` and file returns the same image. */
export function uploadJobImage(
  client: ApiClient,
  jobId: string,
  upload: JobImageUpload,
  options?: UploadOptions,
): Promise<JobImage> {
  // React Native's FormData declares only strings and file references as values.
  const fields = { ...upload, round_number: upload.round_number?.toString() };
  return postMultipart<JobImage>(client, `/jobs/${jobId}/images`, fields, options);
}

/** Delete an after image whose round has not reached Delivery. */
export async function deleteJobImage(
  client: ApiClient,
  jobId: string,
  imageId: string,
): Promise<void> {
  await client.delete(`/jobs/${jobId}/images/${imageId}`);
}
