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
  return postMultipart<JobImage>(client, `/jobs/${jobId}/images`, upload, options);
}

/** Delete an after image whose round has not reached Delivery. */
export async function deleteJobImage(
  client: ApiClient,
  jobId: string,
  imageId: string,
): Promise<void> {
  await client.delete(`/jobs/${jobId}/images/${imageId}`);
}
