import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JobLoader } from '@/components/job-loader';
import { Button, Card, Text } from '@/components/ui';
import { useCurrentUser } from '@/hooks/use-current-user';

import { DeliveredActions } from './delivered-actions';
import { EventNotice } from './event-notice';
import { JobOptionsCard } from './job-options-card';
import { JobResults } from './job-results';
import { JobScreen, type LoadedJobProps } from './job-screen';
import { CentreContactRow, ResultsHeadline, StatusCard } from './oem-status';
import { PickupCard } from './pickup-card';
import { StageTimeline } from './stage-timeline';
import { FiltersCard, IntakePhotosCard, NotesCard, VehicleCard } from './submission-cards';
import { useOfflineReason } from './use-blocked-reason';

export function JobDetailScreen(): ReactNode {
  const { t } = useTranslation('job-detail');
  return (
    <JobLoader title={t('title')}>
      {(job, query) => <OemJobDetail job={job} query={query} />}
    </JobLoader>
  );
}

function OemJobDetail({ job, query }: LoadedJobProps) {
  const { t } = useTranslation('job-detail');
  const router = useRouter();
  const canSubmitJobs = useCurrentUser().organisation?.status === 'Approved';
  const offlineReason = useOfflineReason();
  const isDisabled = offlineReason !== undefined;
  const hasEnded = job.status === 'Closed' || job.status === 'Cancelled';
  const isDelivered = job.status === 'Delivered' || job.status === 'Closed';
  // The server sends an OEM no verdict until a round has reached Delivery.
  const hasResults = job.filters.some((filter) => filter.qc_pass !== null);

  function renderFooter() {
    if (job.allowed_actions.includes('select_centre')) {
      return (
        <Button
          label={t('chooseCentre')}
          isDisabled={isDisabled}
          onPress={() => router.push(`/jobs/${job.id}/choose-centre`)}
        />
      );
    }
    if (job.allowed_actions.includes('close')) {
      return <DeliveredActions job={job} isDisabled={isDisabled} />;
    }
    if (canSubmitJobs && job.can_edit) {
      const isRejected = job.status === 'Rejected';
      return (
        <Button
          label={t(isRejected ? 'editAndResubmit' : 'edit')}
          icon="edit"
          variant={isRejected ? 'primary' : 'secondary'}
          isDisabled={isDisabled}
          onPress={() => router.push(`/jobs/${job.id}/edit`)}
        />
      );
    }
    if (canSubmitJobs && hasEnded) {
      return (
        <Button
          label={t('sendAgain')}
          icon="repeat"
          onPress={() => router.push({ pathname: '/jobs/new', params: { jobId: job.id } })}
        />
      );
    }
    return null;
  }

  return (
    <JobScreen
      job={job}
      query={query}
      footer={renderFooter()}
      // Send again starts a draft, which needs no connection.
      footerHint={hasEnded ? undefined : offlineReason}
    >
      {isDelivered ? <ResultsHeadline job={job} /> : <StatusCard job={job} />}
      <EventNotice job={job} />
      {hasResults && !isDelivered && (
        <Text variant="heading" role="heading">
          {t(job.status === 'Delivery' ? 'results.title' : 'results.earlierTitle')}
        </Text>
      )}
      {hasResults && <JobResults job={job} />}
      {isDelivered && (
        <Card>
          <CentreContactRow job={job} />
        </Card>
      )}
      <StageTimeline job={job} />
      <JobOptionsCard job={job} />
      <PickupCard job={job} />
      <VehicleCard job={job} />
      {!hasResults && <FiltersCard job={job} />}
      <IntakePhotosCard job={job} title={t('photos.oemTitle')} />
      <NotesCard job={job} />
    </JobScreen>
  );
}
