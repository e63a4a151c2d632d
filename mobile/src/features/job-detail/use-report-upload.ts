import { uploadReport } from '@sootline/api-client';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { reconcileJob, refreshJob } from '@/hooks/job-queries';
import { formatFileSize } from '@/lib/format';
import { getErrorMessage } from '@/localization';
import { useServices } from '@/services/services-context';
import { useApiClient } from '@/stores/account-context';

const MAX_REPORT_BYTES = 20 * 1024 * 1024;

class ReportTooLargeError extends Error {
  constructor(readonly byteCount: number) {
    super(`The report has ${byteCount} bytes; the limit is ${MAX_REPORT_BYTES}.`);
  }
}

interface ReportUpload {
  pickAndUploadReport: () => void;
  isBusy: boolean;
  errorMessage: string | undefined;
}

export function useReportUpload(jobId: string): ReportUpload {
  const { t } = useTranslation('job-detail');
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { documents } = useServices();

  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const pdf = await documents.pickPdf();
      if (!pdf) return;
      // The server refuses it too, but only after a long upload.
      if (pdf.byteCount !== undefined && pdf.byteCount > MAX_REPORT_BYTES) {
        throw new ReportTooLargeError(pdf.byteCount);
      }
      await uploadReport(client, jobId, pdf.uploadFile);
      await refreshJob(queryClient, jobId);
      showToast(t('report.done'));
    },
    onError: (uploadError) => reconcileJob(queryClient, jobId, uploadError),
  });

  function getUploadErrorMessage() {
    if (!(error instanceof ReportTooLargeError)) return error ? getErrorMessage(error) : undefined;
    return t('report.tooLarge', {
      size: formatFileSize(error.byteCount),
      maxSize: formatFileSize(MAX_REPORT_BYTES),
    });
  }

  return {
    pickAndUploadReport: () => mutate(),
    isBusy: isPending,
    errorMessage: getUploadErrorMessage(),
  };
}
