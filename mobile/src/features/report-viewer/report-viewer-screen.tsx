import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JobLoader } from '@/components/job-loader';
import { EmptyState, Screen, useGoBack } from '@/components/ui';

import { ReportViewer } from './report-viewer';

export function ReportViewerScreen(): ReactNode {
  const { t } = useTranslation('report-viewer');
  const goBack = useGoBack();

  return (
    <JobLoader title={t('title')}>
      {(job) =>
        job.report ? (
          <ReportViewer key={job.report.id} job={job} report={job.report} />
        ) : (
          <Screen title={t('title')} subtitle={job.ticket_number} onBack={goBack}>
            <EmptyState icon="pdf" title={t('missingTitle')} message={t('missingMessage')} />
          </Screen>
        )
      }
    </JobLoader>
  );
}
