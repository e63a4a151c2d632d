import type { JobDetail } from '@sootline/api-client';

import { joinDetails } from './format';

/** Identify the job in the header of a screen that is opened from it. */
export function getJobSubtitle(job: JobDetail): string {
  return joinDetails(job.vehicle_registration, job.ticket_number);
}
