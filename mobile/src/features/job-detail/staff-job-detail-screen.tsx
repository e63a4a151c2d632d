import type { JobStatus } from '@sootline/api-client';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JobLoader } from '@/components/job-loader';
import { StageProgress } from '@/components/stage-progress';
import { Card, Divider, Notice, Text } from '@/components/ui';

import { AdvanceAction } from './advance-action';
import { CommentsButton } from './comments-button';
import { ContactRow } from './contact-row';
import { DeliveryChecklist } from './delivery-checklist';
import { EventNotice } from './event-notice';
import { IncomingActions } from './incoming-actions';
import { JobResults } from './job-results';
import { JobScreen, type LoadedJobProps } from './job-screen';
import { PickupCard } from './pickup-card';
import { PromisedDateField } from './promised-date-field';
import { PromisedDateRow } from './promised-date-row';
import { ReworkCard } from './rework-card';
import { StageTimeline } from './stage-timeline';
import { FiltersCard, IntakePhotosCard, NotesCard, VehicleCard } from './submission-cards';
import { useAdvanceRequirement, useOfflineReason } from './use-blocked-reason';

/** The statuses in which the centre next collects or returns the filters, so needs the address. */
const TRANSPORT_STATUSES: JobStatus[] = [
  'CentreSelected',
  'Accepted',
  'Logistics',
  'Delivery',
  'Disputed',
];

export function StaffJobDetailScreen(): ReactNode {
  const { t } = useTranslation('job-detail');
  return (
    <JobLoader title={t('title')}>
      {(job, query) => <StaffJobDetail job={job} query={query} />}
    </JobLoader>
  );
}

function StaffJobDetail({ job, query }: LoadedJobProps) {
  const { t } = useTranslation('job-detail');
  const offlineReason = useOfflineReason();
  const requirement = useAdvanceRequirement(job);
  const blockedReason = offlineReason ?? requirement;
  const isIncoming = job.allowed_actions.includes('accept');
  const isTransportNext = TRANSPORT_STATUSES.includes(job.status);
  const isReadyForDelivery = job.next_status === 'Delivery' && requirement === undefined;
  const [chosenDate, setChosenDate] = useState<string>();
  const promisedDate = chosenDate ?? job.suggested_promised_date ?? '';

  function renderFooter() {
    if (isIncoming) {
      return (
        <IncomingActions
          job={job}
          promisedDate={promisedDate}
          isDisabled={blockedReason !== undefined}
        />
      );
    }
    if (!job.allowed_actions.includes('advance') || !job.next_status) return null;
    // The key closes the sheet when the status changes, so it never confirms another stage.
    return (
      <AdvanceAction
        key={job.status}
        job={job}
        nextStatus={job.next_status}
        blockedReason={blockedReason}
      />
    );
  }

  function renderFilters() {
    if (job.can_edit_qc) return <DeliveryChecklist job={job} />;
    const hasResults = job.filters.every((filter) => filter.qc_pass !== null);
    return hasResults ? <JobResults job={job} hasQcLinks /> : <FiltersCard job={job} />;
  }

  return (
    <JobScreen job={job} query={query} footer={renderFooter()} footerHint={blockedReason}>
      {job.is_vehicle_off_road && (
        <Notice
          tone="danger"
          icon="offRoad"
          title={t('offRoad.title')}
          message={t('offRoad.staffMessage')}
        />
      )}
      <Card>
        <StageProgress status={job.status} />
        <Text variant="detail">
          {t(isReadyForDelivery ? 'checklist.complete' : `staffStatus.${job.status}`)}
        </Text>
        <Divider />
        <ContactRow
          name={job.organisation.name}
          detail={job.contact.name}
          phone={job.contact.phone}
          accessory={<CommentsButton job={job} />}
        />
        {isIncoming && (
          <PromisedDateField
            value={promisedDate}
            onChange={setChosenDate}
            suggestedDate={job.suggested_promised_date}
            hint={t(
              promisedDate === job.suggested_promised_date
                ? 'promisedDate.suggestedHint'
                : 'promisedDate.acceptHint',
            )}
            isOptional
          />
        )}
        {job.can_change_promised_date && <PromisedDateRow job={job} />}
      </Card>
      <EventNotice job={job} />
      {isTransportNext && <PickupCard job={job} canCall />}
      {renderFilters()}
      {job.allowed_actions.includes('rework') && <ReworkCard job={job} />}
      <IntakePhotosCard job={job} title={t('photos.staffTitle')} />
      <NotesCard job={job} />
      {!isTransportNext && <PickupCard job={job} canCall />}
      <VehicleCard job={job} />
      <StageTimeline job={job} />
    </JobScreen>
  );
}
