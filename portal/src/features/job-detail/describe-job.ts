import type {
  JobAction,
  JobDetail,
  JobStatus,
  MissingRequirement,
  RequirementCode,
  StageEvent,
} from '@sootline/api-client';
import { joinDetails } from '@sootline/api-client';

import { formatDate, formatTimestamp } from '@/lib/format';
import { STATUS_LABELS } from '@/lib/labels';
import type { Tone } from '@/theme/tokens';

const NEXT_STEPS: Record<JobStatus, [Tone, string]> = {
  Submitted: ['warning', 'Waiting for an administrator to approve it'],
  Approved: ['progress', 'Waiting for the customer to choose a centre'],
  CentreSelected: ['progress', 'Waiting for the centre to accept it'],
  Accepted: ['progress', 'The centre is to collect the filters'],
  Logistics: ['progress', 'The filters are on their way to the centre'],
  Processing: ['progress', 'The centre is cleaning the filters'],
  QualityCheck: ['progress', 'The centre is to record the results and the report'],
  Delivery: ['progress', 'The filters are on their way back to the customer'],
  Delivered: ['success', 'Waiting for the customer to check the results and close the ticket'],
  Disputed: ['warning', 'The centre is to clean again, unless you decline the customer’s dispute'],
  Closed: ['success', 'The customer has closed this ticket'],
  Rejected: ['neutral', 'Rejected. The customer can correct it and send it again'],
  Cancelled: ['neutral', 'This job was cancelled'],
};

const STATUSES_WITH_REASON: JobStatus[] = ['Disputed', 'Rejected', 'Cancelled'];

const ACTION_TITLES: Partial<Record<JobAction, string>> = {
  resubmit: 'Submitted again',
  deactivate_centre: 'Returned: the centre was deactivated',
  rework: 'Sent back for rework',
  decline_dispute: 'Dispute declined',
};

const REQUIREMENT_LABELS: Record<RequirementCode, string> = {
  missing_qc_values: 'results',
  missing_after_image: 'an after photo',
  missing_report: 'the report',
  outdated_report: 'a new report',
};

export function describeMissingRequirements(requirements: MissingRequirement[]): string {
  const items = requirements.map(({ code, serial }) =>
    serial ? `${REQUIREMENT_LABELS[code]} for ${serial}` : REQUIREMENT_LABELS[code],
  );
  return `Still needed: ${items.join(', ')}.`;
}

/** Say what happens next and who has to do it. */
export function describeNextStep(job: JobDetail): { tone: Tone; title: string; detail: string } {
  const [tone, title] = NEXT_STEPS[job.status];
  const reason = STATUSES_WITH_REASON.includes(job.status) && job.events.at(-1)?.note;
  const detail = joinDetails(
    reason && `“${reason}”`,
    `Since ${formatTimestamp(job.status_changed_at)}`,
    job.promised_date && `Promised for ${formatDate(job.promised_date)}`,
  );
  return { tone, title, detail };
}

export function getEventTitle(
  event: Pick<StageEvent, 'id' | 'action' | 'to_status'>,
  transfers: Pick<
    JobDetail['transfers'][number],
    'event_id' | 'from_centre_name' | 'to_centre_name'
  >[],
): string {
  const transfer = transfers.find(({ event_id }) => event_id === event.id);
  if (transfer)
    return `Transferred from ${transfer.from_centre_name} to ${transfer.to_centre_name}`;
  if (event.action === 'reject' && event.to_status === 'Approved') return 'Rejected by the centre';
  return ACTION_TITLES[event.action] ?? STATUS_LABELS[event.to_status];
}
