import type { JobDetail } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Divider, ListRow, Notice } from '@/components/ui';

import { getFilterRequirement, getReportRequirement } from './delivery-requirements';
import { EarlierReportsRow, ReportRow } from './report-rows';
import { useBlockedReason } from './use-blocked-reason';
import { useReportActions } from './use-report-actions';

export function ReportChecklistRow({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation('job-detail');
  const { addReport, pendingSource, errorMessage } = useReportActions(job.id);
  const blockedReason = useBlockedReason(job);
  const requirement = getReportRequirement(job);
  const isQcComplete = job.filters.every((filter) => !getFilterRequirement(job, filter));
  const canAddReport = blockedReason === undefined && pendingSource === undefined;
  // A current generated report would only be repeated.
  const canImproveReport = requirement !== undefined || job.report?.source === 'uploaded';

  return (
    <>
      {job.report && !requirement ? (
        <ReportRow
          jobId={job.id}
          report={job.report}
          title={t('report.title')}
          icon="checkCircle"
          iconColor="primary"
        />
      ) : (
        <ListRow
          icon="error"
          iconColor="warning"
          title={t('report.title')}
          subtitle={t(
            isQcComplete ? `report.${requirement ?? 'missing_report'}` : 'report.needsQc',
          )}
          subtitleColor="warning"
        />
      )}
      {isQcComplete && canImproveReport && (
        <Button
          label={t(job.report ? 'report.createAgain' : 'report.create')}
          icon="report"
          variant="secondary"
          isBusy={pendingSource === 'generated'}
          isDisabled={blockedReason !== undefined || pendingSource === 'uploaded'}
          onPress={() => addReport('generated')}
        />
      )}
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <Divider />
      <ListRow
        icon="upload"
        title={t('report.uploadTitle')}
        subtitle={blockedReason ?? t('report.upload')}
        isBusy={pendingSource === 'uploaded'}
        onPress={canAddReport ? () => addReport('uploaded') : undefined}
      />
      <EarlierReportsRow job={job} />
    </>
  );
}
