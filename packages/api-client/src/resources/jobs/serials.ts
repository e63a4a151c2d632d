import type { ApiClient } from '../../client';
import type { ListSerialWarningsData, SerialWarning } from '../../generated';

/** Return those of `query.serial` that have an open job other than `query.job_id`. */
export async function listSerialWarnings(
  client: ApiClient,
  query: ListSerialWarningsData['query'],
): Promise<SerialWarning[]> {
  const { data } = await client.get<SerialWarning[]>('/jobs/serial-warnings', { params: query });
  return data;
}
