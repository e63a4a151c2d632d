import type { JobDetail, JobReport } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, ListRow, Sheet } from '@/components/ui';
import { formatTimestamp, joinDetails } from '@/lib/format';

type ReportRowProps = Pick<ComponentProps<typeof ListRow>, 'title' | 'icon' | 'iconColor'> & {
  jobId: string;
  report: JobReport;
};

function getReportHref(jobId: string, report: JobReport) {
  return `/jobs/${jobId}/report?revision=${report.revision}` as const;
}

/** Opens `report` in the Report Viewer. */
export function ReportRow({ jobId, report, ...rowProps }: ReportRowProps): ReactNode {
  const { t } = useTranslation('job');
  const router = useRouter();

  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails(
        t('revision', { number: report.revision }),
        formatTimestamp(report.created_at),
      )}
      onPress={() => router.push(getReportHref(jobId, report))}
    />
  );
}

export function EarlierReportsRow({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation(['job-detail', 'job']);
  const router = useRouter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (job.earlier_reports.length === 0) return null;

  function openReport(report: JobReport) {
    setIsSheetOpen(false);
    router.push(getReportHref(job.id, report));
  }

  return (
    <>
      <Divider />
      <ListRow
        icon="history"
        title={t('report.earlier')}
        subtitle={t('report.revisionCount', { count: job.earlier_reports.length })}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('report.earlier')}>
        {job.earlier_reports.map((report) => (
          <ListRow
            key={report.id}
            icon="pdf"
            title={t('job:revision', { number: report.revision })}
            subtitle={joinDetails(
              t(`report.source.${report.source}`),
              formatTimestamp(report.created_at),
            )}
            onPress={() => openReport(report)}
          />
        ))}
      </Sheet>
    </>
  );
}
