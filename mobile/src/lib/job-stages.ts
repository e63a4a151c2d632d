import type { JobStatus } from '@sootline/api-client';

/** The statuses of the usual flow, in order. */
const JOB_STAGES: JobStatus[] = [
  'Submitted',
  'Approved',
  'CentreSelected',
  'Accepted',
  'Logistics',
  'Processing',
  'QualityCheck',
  'Delivery',
  'Delivered',
];

/** Return the stages from `first` to `last`, both included. */
export function listStages(first: JobStatus, last: JobStatus): JobStatus[] {
  return JOB_STAGES.slice(JOB_STAGES.indexOf(first), JOB_STAGES.indexOf(last) + 1);
}

/** Return the stages up to Delivered that a job in `status` has yet to enter. */
export function listUpcomingStages(status: JobStatus): JobStatus[] {
  if (status === 'Disputed') return listStages('Processing', 'Delivered');
  const index = JOB_STAGES.indexOf(status);
  return index === -1 ? [] : JOB_STAGES.slice(index + 1);
}
