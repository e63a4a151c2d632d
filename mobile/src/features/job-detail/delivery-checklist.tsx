import type { JobDetail, JobFilter } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, ListRow } from '@/components/ui';
import { joinDetails } from '@/lib/format';
import { getAfterImages } from '@/lib/job-images';
import { formatReduction, getVerdictLabel } from '@/lib/qc-result-text';

import { getFilterRequirement, getReportRequirement } from './delivery-requirements';
import { ReportChecklistRow } from './report-checklist-row';

export function DeliveryChecklist({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation('job-detail');
  const requirements = [
    ...job.filters.map((filter) => getFilterRequirement(job, filter)),
    getReportRequirement(job),
  ];
  const doneCount = requirements.filter((requirement) => requirement === undefined).length;

  return (
    <Card
      title={t('checklist.title')}
      accessory={t('checklist.progress', { doneCount, totalCount: requirements.length })}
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
  const { t } = useTranslation(['job-detail', 'job']);
  const router = useRouter();
  const requirement = getFilterRequirement(job, filter);
  const reduction = filter.back_pressure_reduction_percent;
  const round =
    filter.round_number > 1 ? t('job:round', { number: filter.round_number }) : undefined;
  const summary = joinDetails(
    getVerdictLabel(filter),
    reduction === null ? undefined : formatReduction(reduction),
    t('checklist.afterPhotoCount', { count: getAfterImages(job, filter).length }),
  );

  return (
    <ListRow
      icon={requirement ? 'error' : 'checkCircle'}
      iconColor={requirement ? 'warning' : 'primary'}
      title={filter.serial}
      subtitle={joinDetails(round, requirement ?? summary)}
      subtitleColor={requirement ? 'warning' : 'textSecondary'}
      onPress={() => router.push(`/jobs/${job.id}/filters/${filter.id}`)}
    />
  );
}
