import type { ApiClient } from '../../client';
import type { JobFilter, PatchedQcValuesRequest } from '../../generated';

/** `version` is required of our clients, so that a concurrent edit gets 409. */
export type QcValuesUpdate = PatchedQcValuesRequest & Pick<JobFilter, 'version'>;

export async function updateQcValues(
  client: ApiClient,
  jobId: string,
  filterId: string,
  body: QcValuesUpdate,
): Promise<JobFilter> {
  const { data } = await client.patch<JobFilter>(`/jobs/${jobId}/filters/${filterId}`, body);
  return data;
}
