import type { JobDetail, JobReport } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, ListRow } from '@/components/ui';
import { useFileActions } from '@/hooks/use-file-actions';
import { useReportDownload } from '@/hooks/use-report-download';
import { formatFileSize } from '@/lib/format';
import { getAfterImages, getImagesOfKind, getPhotoViewerHref } from '@/lib/job-images';

import { EarlierReportsRow, ReportRow } from './report-rows';

export function DocumentsCard({ job, report }: { job: JobDetail; report: JobReport }): ReactNode {
  const { t } = useTranslation(['job-detail', 'common']);
  const router = useRouter();
  const { runAction, pendingAction } = useFileActions(useReportDownload(job.id, report));
  const [firstAfterImage] = job.filters.flatMap((filter) => getAfterImages(job, filter));

  return (
    <Card>
      <ListRow
        icon="pdf"
        iconColor="danger"
        title={t('documents.download')}
        subtitle={t('documents.fileSize', { size: formatFileSize(report.size_bytes) })}
        trailingIcon="download"
        isBusy={pendingAction !== null}
        onPress={() => runAction('share')}
      />
      <Divider />
      <ReportRow jobId={job.id} report={report} icon="document" title={t('documents.view')} />
      {firstAfterImage && (
        <>
          <Divider />
          <ListRow
            icon="gallery"
            iconColor="info"
            title={t('documents.afterImages')}
            subtitle={t('common:photoCount', { count: getImagesOfKind(job, 'after').length })}
            onPress={() => router.push(getPhotoViewerHref(job.id, firstAfterImage))}
          />
        </>
      )}
      <EarlierReportsRow job={job} />
    </Card>
  );
}
