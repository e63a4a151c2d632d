import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JobLoader } from '@/components/job-loader';
import { EmptyState, Screen, useGoBack } from '@/components/ui';

import { ReportViewer } from './report-viewer';

export function ReportViewerScreen(): ReactElement {
  const { t } = useTranslation('report-viewer');
  const { revision } = useLocalSearchParams<{ revision?: string }>();
  const goBack = useGoBack();

  return (
    <JobLoader title={t('title')}>
      {(job) => {
        const report =
          job.earlier_reports.find((candidate) => String(candidate.revision) === revision) ??
          job.report;
        return report ? (
          <ReportViewer key={report.id} job={job} report={report} />
        ) : (
          <Screen title={t('title')} subtitle={job.ticket_number} onBack={goBack}>
            <EmptyState icon="pdf" title={t('missingTitle')} message={t('missingMessage')} />
          </Screen>
        );
      }}
    </JobLoader>
  );
}
