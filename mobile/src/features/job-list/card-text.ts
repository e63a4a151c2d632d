import type { JobSummary } from '@sootline/api-client';
import type { TFunction } from 'i18next';

import type { JobCardText } from '@/components/job-card';
import { formatElapsedTime, formatRelativeTime } from '@/lib/format';

type Translate = TFunction<'job-list'>;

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

export function getOemCardText(job: JobSummary, t: Translate): JobCardText {
  return {
    description: `${job.make} ${job.model}`,
    time: formatRelativeTime(job.updated_at),
    nextAction: getOemNextAction(job, t),
  };
}

export function getStaffCardText(job: JobSummary, t: Translate): JobCardText {
  const isFinished = ['Delivered', 'Closed', 'Cancelled'].includes(job.status);
  return {
    description: job.organisation_name,
    time: isFinished
      ? formatRelativeTime(job.status_changed_at)
      : t('queue.timeInStage', { duration: formatElapsedTime(job.status_changed_at) }),
    nextAction: getStaffNextAction(job, t),
  };
}
