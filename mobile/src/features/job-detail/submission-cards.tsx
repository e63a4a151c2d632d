import { hasOdometer, type JobDetail, type JobFilter } from '@sootline/api-client';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/detail-row';
import { PhotoGrid } from '@/components/photo-grid';
import { Card, Divider, ListRow, Text } from '@/components/ui';
import { formatNumber, joinDetails } from '@/lib/format';
import { getImagesOfKind } from '@/lib/job-images';

export function VehicleCard({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation(['job-detail', 'common']);

  return (
    <Card title={t('vehicle.title')}>
      <DetailRow label={t('vehicle.registration')} value={job.vehicle_registration} />
      <DetailRow label={t('vehicle.model')} value={`${job.make} ${job.model}`} />
      <DetailRow label={t('vehicle.year')} value={String(job.year)} />
      {hasOdometer(job) && (
        <DetailRow
          label={t('vehicle.odometer')}
          value={t('common:unit.kilometres', { value: formatNumber(job.odometer_km) })}
        />
      )}
      {job.engine_hours !== null && (
        <DetailRow label={t('vehicle.engineHours')} value={formatNumber(job.engine_hours)} />
      )}
    </Card>
  );
}

export function FiltersCard({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation(['job-detail', 'common']);

  function getOpenJobWarning({ other_open_job: otherJob }: JobFilter) {
    if (!otherJob) return undefined;
    return otherJob.ticket_number
      ? t('filters.otherOpenTicket', { ticketNumber: otherJob.ticket_number })
      : t('filters.otherOpenJob');
  }

  return (
    <Card
      title={t('filters.title')}
      accessory={t('common:filterCount', { count: job.filters.length })}
    >
      {job.filters.map((filter, index) => (
        <Fragment key={filter.id}>
          {index > 0 && <Divider />}
          <ListRow
            title={filter.serial}
            subtitle={joinDetails(t(`common:filterType.${filter.type}`), getOpenJobWarning(filter))}
            subtitleColor={filter.other_open_job ? 'warning' : 'textSecondary'}
          />
        </Fragment>
      ))}
    </Card>
  );
}

export function IntakePhotosCard({ job, title }: { job: JobDetail; title: string }): ReactNode {
  return (
    <Card title={title}>
      <PhotoGrid jobId={job.id} images={getImagesOfKind(job, 'intake')} />
    </Card>
  );
}

export function NotesCard({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation('job-detail');
  if (!job.notes) return null;

  return (
    <Card title={t('notes')}>
      <Text selectable>{job.notes}</Text>
    </Card>
  );
}
