import { editJob, listJobs } from '@sootline/api-client';
import type { JobDetail, JobListQuery, JobSubmissionRequest } from '@sootline/api-client';
import {
  createApprovedOem,
  createSubmittedJob,
  getDemoAccount,
  type OemAccount,
} from '@sootline/test-support';
import { randomUUID } from 'node:crypto';

/** Submit `count` jobs. `path` is an approvals page that lists only those, in order. */
export async function createWaitingJobs(count: number, submission?: Partial<JobSubmissionRequest>) {
  const reference = randomUUID().slice(0, 8);
  const oem = await createApprovedOem({ company_name: `Konkan Coaches ${reference}` });
  const jobs: JobDetail[] = [];
  while (jobs.length < count) jobs.push(await createSubmittedJob(oem, { submission }));
  return { oem, jobs, path: `/job-approvals?search=${reference}` };
}

export async function changeOdometer(oem: OemAccount, job: JobDetail) {
  const { version, vehicle_registration, make, model, year } = job;
  await editJob(oem.client, job.id, {
    version,
    vehicle_registration,
    make,
    model,
    year,
    odometer_km: job.odometer_km + 1000,
    filters: job.filters.map(({ id, serial, type }) => ({ id, serial, type })),
    image_ids: job.images.map((image) => image.id),
  });
}

/** Return the first demo customer's newest job that matches `query`. */
export async function findDemoJob(query: JobListQuery) {
  const { results } = await listJobs((await getDemoAccount('oem')).client, query);
  return results[0];
}
