import type { ApiClient } from '../../client';
import type { DownloadReportData, JobReport } from '../../generated';
import { postMultipart } from '../../upload';
import type { UploadFile, UploadOptions } from '../../upload';

// Long enough for the largest report, 20 MB, at 1 Mbit/s.
const DOWNLOAD_TIMEOUT_MS = 180_000;

export function uploadReport(
  client: ApiClient,
  jobId: string,
  file: UploadFile,
  options?: UploadOptions,
): Promise<JobReport> {
  return postMultipart<JobReport>(client, `/jobs/${jobId}/report`, { file }, options);
}

/** Download the PDF of `query.revision`, or else of the latest revision that the user may see. */
export async function downloadReport(
  client: ApiClient,
  jobId: string,
  query?: DownloadReportData['query'],
): Promise<ArrayBuffer> {
  const { data } = await client.get<ArrayBuffer>(`/jobs/${jobId}/report`, {
    params: query,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  return data;
}

/** Make the report's next revision from the job's QC data. */
export async function generateReport(client: ApiClient, jobId: string): Promise<JobReport> {
  const { data } = await client.post<JobReport>(`/jobs/${jobId}/report/generate`);
  return data;
}
