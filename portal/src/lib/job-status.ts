import type { JobStatus } from '@sootline/api-client';

const FINAL_STATUSES: JobStatus[] = ['Closed', 'Cancelled', 'Rejected'];

export function isOpenStatus(status: JobStatus): boolean {
  return !FINAL_STATUSES.includes(status);
}
