import { downloadReport, type JobReport } from '@sootline/api-client';

import { PDF_MIME_TYPE, type CachedFile } from '@/services/documents';
import { useServices } from '@/services/services-context';
import { useApiClient } from '@/stores/account-context';

/** Return a function that downloads `report` with the session's token and stores it locally. */
export function useReportDownload(jobId: string, report: JobReport): () => Promise<CachedFile> {
  const client = useApiClient();
  const { documents } = useServices();

  return async () => {
    const content = await downloadReport(client, jobId, { revision: report.revision });
    const description = { name: report.file_name, mimeType: PDF_MIME_TYPE };
    return documents.cacheBytes(new Uint8Array(content), description);
  };
}
