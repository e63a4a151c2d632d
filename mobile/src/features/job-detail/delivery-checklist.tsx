import type { JobDetail, JobFilter } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, ListRow } from '@/components/ui';
import { usePendingQcList, usePendingQcRow } from '@/hooks/use-pending-qc';
import { joinDetails } from '@/lib/format';
import { getAfterImages } from '@/lib/job-images';
import { formatReduction, getVerdictLabel } from '@/lib/qc-result-text';

import { getFilterRequirement, getReportRequirement } from './delivery-requirements';
import { ReportChecklistRow } from './report-checklist-row';

export function DeliveryChecklist({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation('job-detail');
  const pendingFilterIds = usePendingQcList().map(({ draft }) => draft.baseFilter.id);
  const doneFilters = job.filters.filter(
    (filter) => !getFilterRequirement(job, filter) && !pendingFilterIds.includes(filter.id),
  );
  const doneCount = doneFilters.length + (getReportRequirement(job) ? 0 : 1);

  return (
    <Card
      title={t('checklist.title')}
      accessory={t('checklist.progress', { doneCount, totalCount: job.filters.length + 1 })}
    >
      {job.filters.map((filter) => (
        <Fragment key={filter.id}>
          <FilterChecklistRow job={job} filter={filter} />
          <Divider />
        </Fragment>
      ))}
      <ReportChecklistRow job={job} />
    </Card>
  );
}

function FilterChecklistRow({ job, filter }: { job: JobDetail; filter: JobFilter }) {
  const { t } = useTranslation(['job-detail', 'job', 'common']);
  const router = useRouter();
  const requirement = getFilterRequirement(job, filter);
  const pendingRow = usePendingQcRow(filter.id);
  const reduction = filter.back_pressure_reduction_percent;
  const round = filter.round_number > 1 && t('job:round', { number: filter.round_number });
  const summary = joinDetails(
    getVerdictLabel(filter),
    reduction !== null && formatReduction(reduction),
    t(filter.is_not_cleaned ? 'common:photoCount' : 'checklist.afterPhotoCount', {
      count: getAfterImages(job, filter).length,
    }),
  );

  return (
    <ListRow
      icon={requirement ? 'error' : 'checkCircle'}
      iconColor={requirement ? 'warning' : 'primary'}
      title={filter.serial}
      subtitle={joinDetails(round, requirement ?? summary)}
      subtitleColor={requirement ? 'warning' : 'textSecondary'}
      onPress={() => router.push(`/jobs/${job.id}/filters/${filter.id}`)}
      {...pendingRow}
    />
  );
}
