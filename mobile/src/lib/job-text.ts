import type { JobDetail } from '@sootline/api-client';

import { joinDetails } from './format';

const NON_BREAKING_HYPHEN = '\u2011';

/** Identify the job in the header of a screen that is opened from it. */
export function getJobSubtitle(
  job: Pick<JobDetail, 'vehicle_registration' | 'ticket_number'>,
): string {
  const ticketNumber = job.ticket_number.replaceAll('-', NON_BREAKING_HYPHEN);
  return joinDetails(job.vehicle_registration, ticketNumber);
}
