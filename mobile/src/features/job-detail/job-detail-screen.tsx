import type { JobDetail } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JobLoader } from '@/components/job-loader';
import { StageProgress } from '@/components/stage-progress';
import { Button, Card, Column, Divider, Text } from '@/components/ui';

import { ContactRow } from './contact-row';
import { DeliveredActions } from './delivered-actions';
import { EventNotice } from './event-notice';
import { JobResults } from './job-results';
import { JobScreen, type LoadedJobProps } from './job-screen';
import { StageTimeline } from './stage-timeline';
import { FiltersCard, IntakePhotosCard, NotesCard, VehicleCard } from './submission-cards';

export function JobDetailScreen(): ReactNode {
  const { t } = useTranslation('job-detail');
  return (
    <JobLoader title={t('title')}>
      {(job, refreshError) => <OemJobDetail job={job} refreshError={refreshError} />}
    </JobLoader>
  );
}

function OemJobDetail({ job, refreshError }: LoadedJobProps) {
  const { t } = useTranslation('job-detail');
  const router = useRouter();
  const isDelivered = job.status === 'Delivered' || job.status === 'Closed';
  // The server sends an OEM no verdict until a round has reached Delivery.
  const hasResults = job.filters.some((filter) => filter.qc_pass !== null);

  const footer = job.allowed_actions.includes('select_centre') ? (
    <Button
      label={t('chooseCentre')}
      onPress={() => router.push(`/jobs/${job.id}/choose-centre`)}
    />
  ) : (
    job.allowed_actions.includes('close') && <DeliveredActions job={job} />
  );

  return (
    <JobScreen job={job} refreshError={refreshError} footer={footer}>
      {isDelivered ? <ResultsHeadline job={job} /> : <StatusCard job={job} />}
      <EventNotice job={job} />
      {hasResults && !isDelivered && (
        <Text variant="heading" role="heading">
          {t(job.status === 'Delivery' ? 'results.title' : 'results.earlierTitle')}
        </Text>
      )}
      {hasResults && <JobResults job={job} />}
      {isDelivered && job.centre && (
        <Card>
          <ContactRow name={job.centre.name} detail={job.centre.city} phone={job.centre.phone} />
        </Card>
      )}
      <StageTimeline job={job} />
      <VehicleCard job={job} />
      {!hasResults && <FiltersCard job={job} />}
      <IntakePhotosCard job={job} title={t('photos.oemTitle')} />
      <NotesCard job={job} />
    </JobScreen>
  );
}

function Headline({ title, message }: { title: string; message: string }) {
  return (
    <Column gap="xs">
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}

function StatusCard({ job }: { job: JobDetail }) {
  const { t } = useTranslation('job-detail');

  return (
    <Card>
      <Headline
        title={t(`oemStatus.${job.status}.title`)}
        message={t(`oemStatus.${job.status}.message`)}
      />
      <StageProgress status={job.status} />
      {job.centre && (
        <>
          <Divider />
          <ContactRow name={job.centre.name} detail={job.centre.city} phone={job.centre.phone} />
        </>
      )}
    </Card>
  );
}

function ResultsHeadline({ job }: { job: JobDetail }) {
  const { t } = useTranslation('job-detail');
  const filterCount = job.filters.length;
  const failedCount = job.filters.filter((filter) => filter.qc_pass === false).length;

  function getTitle() {
    if (failedCount > 0 && failedCount < filterCount) {
      return t('results.someFailed', { failedCount, filterCount });
    }
    const verdict = failedCount === 0 ? 'Passed' : 'Failed';
    return filterCount === 2
      ? t(`results.both${verdict}`)
      : t(`results.all${verdict}`, { count: filterCount });
  }

  return <Headline title={getTitle()} message={t(`oemStatus.${job.status}.message`)} />;
}
