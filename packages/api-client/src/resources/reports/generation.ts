import type { ApiClient } from '../../client';
import type { JobReport } from '../../generated';

/** Make the report's next revision from the job's QC data. */
export async function generateReport(client: ApiClient, jobId: string): Promise<JobReport> {
  const { data } = await client.post<JobReport>(`/jobs/${jobId}/report/generate`);
  return data;
}
