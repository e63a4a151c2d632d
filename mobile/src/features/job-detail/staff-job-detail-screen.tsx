import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JobLoader } from '@/components/job-loader';
import { StageProgress } from '@/components/stage-progress';
import { Card, Divider, Text } from '@/components/ui';

import { AdvanceAction } from './advance-action';
import { ContactRow } from './contact-row';
import { DeliveryChecklist } from './delivery-checklist';
import { getBlockedReason } from './delivery-requirements';
import { EventNotice } from './event-notice';
import { IncomingActions } from './incoming-actions';
import { JobResults } from './job-results';
import { JobScreen, type LoadedJobProps } from './job-screen';
import { ReworkCard } from './rework-card';
import { StageTimeline } from './stage-timeline';
import { FiltersCard, IntakePhotosCard, NotesCard, VehicleCard } from './submission-cards';

export function StaffJobDetailScreen(): ReactNode {
  const { t } = useTranslation('job-detail');
  return (
    <JobLoader title={t('title')}>
      {(job, refreshError) => <StaffJobDetail job={job} refreshError={refreshError} />}
    </JobLoader>
  );
}

function StaffJobDetail({ job, refreshError }: LoadedJobProps) {
  const { t } = useTranslation('job-detail');
  const blockedReason = getBlockedReason(job);

  function renderFooter() {
    if (job.allowed_actions.includes('accept')) return <IncomingActions job={job} />;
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
    <JobScreen
      job={job}
      refreshError={refreshError}
      footer={renderFooter()}
      footerHint={blockedReason}
    >
      <Card>
        <StageProgress status={job.status} />
        <Text variant="detail">{t(`staffStatus.${job.status}`)}</Text>
        <Divider />
        <ContactRow
          name={job.organisation.name}
          detail={job.contact.name}
          phone={job.contact.phone}
        />
      </Card>
      <EventNotice job={job} />
      {renderFilters()}
      {job.allowed_actions.includes('rework') && <ReworkCard job={job} />}
      <IntakePhotosCard job={job} title={t('photos.staffTitle')} />
      <NotesCard job={job} />
      <VehicleCard job={job} />
      <StageTimeline job={job} />
    </JobScreen>
  );
}
