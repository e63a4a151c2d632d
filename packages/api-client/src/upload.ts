import type { AxiosRequestConfig } from 'axios';

import type { ApiClient } from './client';

// Long enough for a 2 MB photo on a 2G connection.
const UPLOAD_TIMEOUT_MS = 180_000;

/** A Blob, or the file reference that React Native's FormData takes. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

export type UploadOptions = Pick<AxiosRequestConfig, 'onUploadProgress' | 'signal'>;

/** POST `fields` as multipart form data. Undefined and null fields are left out. */
export async function postMultipart<Response>(
  client: ApiClient,
  url: string,
  fields: Record<string, string | UploadFile | null | undefined>,
  options?: UploadOptions,
): Promise<Response> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    // The DOM typings of FormData do not list React Native's file reference.
    if (value !== undefined && value !== null) formData.append(name, value as Blob);
  }
  const config = { timeout: UPLOAD_TIMEOUT_MS, ...options };
  const { data } = await client.postForm<Response>(url, formData, config);
  return data;
}
