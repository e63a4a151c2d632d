import type { JobDetail, JobFilter } from '@sootline/api-client';

import {
  buildCentre,
  buildJobDetail,
  buildJobFilter,
  buildJobImage,
  buildJobReport,
  buildMe,
  buildStaffMe,
  createInMemoryApi,
} from '../in-memory-api';
import { renderApp } from './render-app';

export function buildPassedFilter(overrides: Partial<JobFilter> = {}) {
  return buildJobFilter({
    back_pressure_before_kpa: '18.400',
    back_pressure_after_kpa: '4.200',
    weight_before_kg: '14.860',
    weight_after_kg: '14.550',
    initial_back_pressure_kpa: '18.400',
    initial_weight_kg: '14.860',
    back_pressure_reduction_percent: 77.2,
    mass_removed_grams: 310,
    qc_pass: true,
    ...overrides,
  });
}

export function buildAfterImage(filter: JobFilter) {
  return buildJobImage({ kind: 'after', filter_id: filter.id, round_number: filter.round_number });
}

/** Build a job at the sample staff's centre. */
export function buildCentreJob(overrides: Partial<JobDetail>) {
  return buildJobDetail({ centre: buildCentre(), ...overrides });
}

/** Build a Delivered job, as its OEM sees it, with one after image for each filter. */
export function buildDeliveredJob(overrides: Partial<JobDetail> = {}) {
  const filters = overrides.filters ?? [buildPassedFilter(), buildPassedFilter()];
  return buildCentreJob({
    status: 'Delivered',
    allowed_actions: ['close', 'dispute'],
    filters,
    images: [buildJobImage(), ...filters.map(buildAfterImage)],
    report: buildJobReport(),
    ...overrides,
  });
}

/** Put `job` in the in-memory API, and open `/jobs/<id><path>` as an OEM or a staff member. */
export async function renderJob(
  role: 'oem' | 'staff',
  job: JobDetail,
  { path = '', api = createInMemoryApi() } = {},
) {
  api.jobs.push(job);
  const credentials = api.addUser(role === 'oem' ? buildMe() : buildStaffMe());
  const app = await renderApp({ api, credentials, url: `/jobs/${job.id}${path}` });
  return { ...app, api };
}
