import type { JobDetail } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, Notice } from '@/components/ui';
import { formatFileSize, formatTimestamp, joinDetails } from '@/lib/format';

import { getReportRequirement } from './delivery-requirements';
import { useReportUpload } from './use-report-upload';

export function ReportChecklistRow({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation('job-detail');
  const router = useRouter();
  const { pickAndUploadReport, isBusy, errorMessage } = useReportUpload(job.id);
  const requirement = getReportRequirement(job);

  return (
    <>
      {job.report && !requirement ? (
        <>
          <ListRow
            icon="checkCircle"
            iconColor="primary"
            title={t('report.title')}
            subtitle={joinDetails(
              t('documents.fileSize', { size: formatFileSize(job.report.size_bytes) }),
              formatTimestamp(job.report.created_at),
            )}
            onPress={() => router.push(`/jobs/${job.id}/report`)}
          />
          <Button
            label={t('report.replace')}
            icon="upload"
            variant="secondary"
            isBusy={isBusy}
            onPress={pickAndUploadReport}
          />
        </>
      ) : (
        <ListRow
          icon="error"
          iconColor="warning"
          title={t('report.title')}
          subtitle={t(requirement === 'outdated_report' ? 'report.outdated' : 'report.missing')}
          subtitleColor="warning"
          trailingIcon="upload"
          isBusy={isBusy}
          onPress={pickAndUploadReport}
        />
      )}
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
    </>
  );
}
