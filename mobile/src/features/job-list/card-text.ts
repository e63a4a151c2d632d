import type { JobStatus, JobSummary } from '@sootline/api-client';
import { differenceInHours } from 'date-fns/differenceInHours';
import type { TFunction } from 'i18next';

import type { JobCardText } from '@/components/job-card';
import { formatElapsedTime, formatRelativeTime } from '@/lib/format';

type Translate = TFunction<'job-list'>;

const FINISHED_STATUSES: JobStatus[] = ['Delivered', 'Closed', 'Cancelled', 'Rejected'];
/** Below this, the time of the last update tells an OEM as much. */
const NOTABLE_STAGE_HOURS = 24;

function getOemNextAction(job: JobSummary, t: Translate): string | undefined {
  switch (job.status) {
    case 'Approved':
      return t('nextAction.chooseCentre');
    case 'Delivered':
      return t('nextAction.close');
    case 'Rejected':
      return t('nextAction.readRejection');
    default:
      return undefined;
  }
}

function getStaffNextAction(job: JobSummary, t: Translate): string | undefined {
  switch (job.status) {
    case 'CentreSelected':
      return t('nextAction.accept');
    case 'QualityCheck':
      return job.pending_qc_count > 0
        ? t('nextAction.enterQc', { count: job.pending_qc_count })
        : t('nextAction.prepareDelivery');
    case 'Disputed':
      return t('nextAction.reviewDispute');
    default:
      return undefined;
  }
}

function getTimeInStage(job: JobSummary, t: Translate): string | undefined {
  if (FINISHED_STATUSES.includes(job.status)) return undefined;
  return t('card.timeInStage', { duration: formatElapsedTime(job.status_changed_at) });
}

export function getOemCardText(job: JobSummary, t: Translate): JobCardText {
  const hoursInStage = differenceInHours(new Date(), job.status_changed_at);
  return {
    description: `${job.make} ${job.model}`,
    time: formatRelativeTime(job.updated_at),
    timeInStage: hoursInStage >= NOTABLE_STAGE_HOURS ? getTimeInStage(job, t) : undefined,
    nextAction: getOemNextAction(job, t),
  };
}

export function getStaffCardText(job: JobSummary, t: Translate): JobCardText {
  return {
    description: job.organisation_name,
    time: getTimeInStage(job, t) ?? formatRelativeTime(job.status_changed_at),
    nextAction: getStaffNextAction(job, t),
  };
}
