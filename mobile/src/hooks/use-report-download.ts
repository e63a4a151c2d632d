import { downloadReport } from '@sootline/api-client';
import type { JobReport } from '@sootline/api-client';

import { PDF_MIME_TYPE } from '@/services/documents';
import type { CachedFile } from '@/services/documents';
import { useServices } from '@/services/services-context';
import { useAccount } from '@/stores/account-context';

/**
 * Return a function that resolves to a local copy of `report`. A revision never changes, so each
 * account downloads it once, and can then open it offline.
 */
export function useReportDownload(jobId: string, report: JobReport): () => Promise<CachedFile> {
  const { client, user } = useAccount();
  const { documents } = useServices();

  return async () => {
    const description = {
      name: report.file_name,
      mimeType: PDF_MIME_TYPE,
      directory: `${user.id}/${report.id}`,
    };
    const cachedFile = documents.findCachedFile(description, report.size_bytes);
    if (cachedFile) return cachedFile;
    const content = await downloadReport(client, jobId, { revision: report.revision });
    return documents.cacheBytes(new Uint8Array(content), description);
  };
}
