import {
  acceptJob,
  advanceJob,
  approveJob,
  cancelJob,
  closeJob,
  disputeJob,
  getJob,
  rejectJob,
  selectJobCentre,
  submitJob,
  updateQcValues,
  uploadJobImage,
  uploadReport,
} from '@sootline/api-client';
import type {
  JobDetail,
  JobFilter,
  JobStatus,
  JobSubmissionRequest,
  QcValuesUpdate,
} from '@sootline/api-client';
import { randomUUID } from 'node:crypto';

import { createApprovedOem, createStaffedCentre } from './accounts';
import type { OemAccount, StaffedCentre } from './accounts';
import { readFixture } from './fixtures';
import { createUniqueSerial } from './identifiers';
import { getDemoAccount } from './sessions';
import type { Account } from './sessions';

export interface JobScenario extends StaffedCentre {
  oem: OemAccount;
  /** As the admin sees it. */
  job: JobDetail;
}

interface JobScenarioOptions {
  oem?: OemAccount;
  staffedCentre?: StaffedCentre;
  serials?: string[];
  submission?: Partial<JobSubmissionRequest>;
}

export async function createSubmittedJob(
  oem: Account,
  { serials = [createUniqueSerial(), createUniqueSerial()], submission }: JobScenarioOptions = {},
): Promise<JobDetail> {
  const jobId = randomUUID();
  const images = await Promise.all(
    (['filter-before.jpg', 'filter-before-2.jpg'] as const).map((name) =>
      uploadJobImage(oem.client, jobId, {
        id: randomUUID(),
        kind: 'intake',
        file: readFixture(name),
      }),
    ),
  );
  return submitJob(oem.client, {
    id: jobId,
    vehicle_registration: 'MH 14 HG 0937',
    make: 'Tata',
    model: 'Signa 4825',
    year: 2023,
    odometer_km: 184_200,
    filters: serials.map((serial) => ({ id: randomUUID(), serial, type: 'DPF' })),
    image_ids: images.map((image) => image.id),
    ...submission,
  });
}

/** Save passing values, or `overrides`, and one after image. */
export async function completeFilterQc(
  { job, technician }: JobScenario,
  filter: JobFilter,
  overrides?: Partial<QcValuesUpdate>,
): Promise<void> {
  await updateQcValues(technician.client, job.id, filter.id, {
    version: filter.version,
    back_pressure_before_kpa: '18.4',
    back_pressure_after_kpa: '4.2',
    weight_before_kg: '14.860',
    weight_after_kg: '14.550',
    qc_pass: true,
    ...overrides,
  });
  await uploadJobImage(technician.client, job.id, {
    id: randomUUID(),
    kind: 'after',
    filter_id: filter.id,
    file: readFixture('filter-after.jpg'),
  });
}

async function completeDeliveryRequirements(scenario: JobScenario): Promise<void> {
  const { job, technician } = scenario;
  const { filters } = await getJob(technician.client, job.id);
  for (const filter of filters.filter(({ qc_pass }) => qc_pass === null)) {
    await completeFilterQc(scenario, filter);
  }
  await uploadReport(technician.client, job.id, readFixture('report.pdf'));
}

/** Take the one action that brings the job closer to `targetStatus`. */
async function applyNextAction(scenario: JobScenario, targetStatus: JobStatus): Promise<JobDetail> {
  const { job, oem, centre, technician } = scenario;
  const admin = await getDemoAccount('admin');
  const body = { from_status: job.status };
  if (targetStatus === 'Cancelled') {
    return cancelJob(admin.client, job.id, { ...body, reason: 'The vehicle was sold.' });
  }
  switch (job.status) {
    case 'Submitted':
      return targetStatus === 'Rejected'
        ? rejectJob(admin.client, job.id, {
            ...body,
            reason: 'The photos do not show the serials.',
          })
        : approveJob(admin.client, job.id, body);
    case 'Approved':
      return selectJobCentre(oem.client, job.id, { ...body, centre_id: centre.id });
    case 'CentreSelected':
      return acceptJob(technician.client, job.id, body);
    case 'Delivered':
      return targetStatus === 'Disputed'
        ? disputeJob(oem.client, job.id, { ...body, reason: 'The warning lamp is on again.' })
        : closeJob(oem.client, job.id, body);
  }
  const { next_status } = await getJob(technician.client, job.id);
  if (!next_status) throw new Error(`No action leads from ${job.status} to ${targetStatus}.`);
  if (next_status === 'Delivery') await completeDeliveryRequirements(scenario);
  return advanceJob(technician.client, job.id, { ...body, to_status: next_status });
}

/** Move the job forward to `status`. QC and the report are filled in only on the way to Delivery. */
export async function moveJobToStatus(
  scenario: JobScenario,
  status: JobStatus,
): Promise<JobScenario> {
  const admin = await getDemoAccount('admin');
  let job = await getJob(admin.client, scenario.job.id);
  while (job.status !== status) job = await applyNextAction({ ...scenario, job }, status);
  return { ...scenario, job: await getJob(admin.client, job.id) };
}

/** Create a job in `status`, with a new OEM and a new centre unless `options` gives them. */
export async function createJobScenario(
  status: JobStatus,
  options: JobScenarioOptions = {},
): Promise<JobScenario> {
  const [oem, staffedCentre] = await Promise.all([
    options.oem ?? createApprovedOem(),
    options.staffedCentre ?? createStaffedCentre(),
  ]);
  const job = await createSubmittedJob(oem, options);
  return moveJobToStatus({ oem, job, ...staffedCentre }, status);
}
