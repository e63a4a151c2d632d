import type { Page } from '@playwright/test';
import { advanceJob, cancelJob, rejectJob, transferJob } from '@sootline/api-client';
import type { JobStatus } from '@sootline/api-client';
import {
  completeFilterQc,
  createJobScenario,
  createStaffedCentre,
  getDemoAccount,
  moveJobToStatus,
} from '@sootline/test-support';

import { addPhotos, fillFields, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { saveScreenshot } from '../support/screenshots';
import { captureLoadingState, captureWhenShown } from './capture';
import { denyCamera } from './deny-camera';

const JOB_URL = /\/api\/jobs\/[0-9a-f-]{36}$/;
const FULL_HEIGHT = 2000;
const CENTRE_LIST_URL = /\/api\/centres/;
const CENTRE_STATUSES: JobStatus[] = [
  'CentreSelected',
  'Accepted',
  'Logistics',
  'Processing',
  'QualityCheck',
  'Delivery',
  'Delivered',
  'Closed',
];
const STATUS_LABELS: Partial<Record<JobStatus, string>> = {
  CentreSelected: 'Centre selected',
  QualityCheck: 'Quality check',
};

async function saveJobScreenshot(page: Page, name: string, height?: number) {
  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeAttached();
  await saveScreenshot(page, `app/${name}`, { height });
}

async function saveStatusScreenshot(page: Page, prefix: string, status: JobStatus) {
  const currentStep = new RegExp(`^${STATUS_LABELS[status] ?? status}, (Current|Done|Stopped)`);
  await expect(page.getByLabel(currentStep)).toBeAttached();
  await saveScreenshot(page, `app/${prefix}-${status}`);
}

for (const { role, prefix, statuses } of [
  { role: 'oem', prefix: 'job-detail', statuses: ['Submitted', 'Approved', ...CENTRE_STATUSES] },
  { role: 'technician', prefix: 'staff-job-detail', statuses: CENTRE_STATUSES },
] as const) {
  test(`each stage, as the ${role} sees it arrive`, async ({ openApp }) => {
    test.slow();
    const scenario = await createJobScenario(statuses[0]!);
    const page = await openApp({ account: scenario[role], path: `/jobs/${scenario.job.id}` });
    for (const status of statuses) {
      await moveJobToStatus(scenario, status);
      await saveStatusScreenshot(page, prefix, status);
    }
  });
}

test('a rejected job', async ({ openApp }) => {
  const { oem, job } = await createJobScenario('Rejected');
  const page = await openApp({ account: oem, path: `/jobs/${job.id}` });
  await saveStatusScreenshot(page, 'job-detail', 'Rejected');
});

test('a job that an admin cancelled at the centre', async ({ openApp }) => {
  const { oem, technician, job } = await createJobScenario('Processing');
  const admin = await getDemoAccount('admin');
  const reason = 'The vehicle was written off. The filters go back uncleaned.';
  await cancelJob(admin.client, job.id, { from_status: job.status, reason });
  const path = `/jobs/${job.id}`;
  await saveStatusScreenshot(await openApp({ account: oem, path }), 'job-detail', 'Cancelled');
  const staffPage = await openApp({ account: technician, path });
  await saveStatusScreenshot(staffPage, 'staff-job-detail', 'Cancelled');
});

test('loading, failed and unavailable job', async ({ openApp }) => {
  const { oem, technician, job } = await createJobScenario('Submitted');
  const path = `/jobs/${job.id}`;
  const page = await openApp({ account: oem, path, prepare: (p) => stallRequests(p, JOB_URL) });
  await captureLoadingState(page, 'job-detail-loading');

  await failRequests(page, JOB_URL);
  await page.reload();
  await captureWhenShown(page, 'Could not load this job', 'job-detail-failed');

  await goOffline(page);
  await captureWhenShown(page, 'This job is not on your phone', 'job-detail-offline-unopened');

  const staffPage = await openApp({ account: technician, path });
  await captureWhenShown(staffPage, 'This job is not available', 'job-detail-unavailable');
});

test('job that one centre transferred and another rejected', async ({ openApp }) => {
  const { oem, technician, job } = await createJobScenario('CentreSelected');
  const target = await createStaffedCentre();
  const body = { from_status: job.status, reason: 'Our thermal oven is down until Monday.' };
  await transferJob(technician.client, job.id, { ...body, centre_id: target.centre.id });
  await rejectJob(target.technician.client, job.id, { ...body, reason: 'We do not clean SCRs.' });

  const page = await openApp({ account: oem, path: `/jobs/${job.id}` });
  await saveJobScreenshot(page, 'job-detail-rejected-by-centre', 1500);
});

test('delivered job with a failed filter and long text', async ({ openApp }) => {
  const scenario = await createJobScenario('QualityCheck', {
    serials: ['A0014907492-21B-0000000000-XYZ', '5295609-0417'],
    submission: {
      vehicle_registration: 'EXCAVATOR PC210-10M0 SERIAL N740212',
      odometer_km: 0,
      engine_hours: 12_480,
      notes: 'The regeneration lamp stays on. Call the site office before the pickup.',
    },
  });
  await completeFilterQc(scenario, scenario.job.filters[0]!, {
    qc_pass: false,
    is_not_cleaned: true,
    failure_reason: 'cracked',
    failure_note: 'A ring crack runs through the outlet face.',
  });
  const path = `/jobs/${scenario.job.id}`;
  const staffPage = await openApp({ account: scenario.technician, path });
  await saveJobScreenshot(staffPage, 'staff-job-detail-long-text', 1400);

  await moveJobToStatus(scenario, 'Delivered');
  const page = await openApp({ account: scenario.oem, path });
  await saveJobScreenshot(page, 'job-detail-long-text', 2500);
});

test('closing a delivered job', async ({ openApp }) => {
  const scenario = await createJobScenario('Accepted', { serials: ['A0014907492-21B'] });
  await advanceJob(scenario.technician.client, scenario.job.id, {
    from_status: 'Accepted',
    to_status: 'Logistics',
    note: 'Own pickup, docket 88410273',
  });
  const { oem, job } = await moveJobToStatus(scenario, 'Delivered');
  const page = await openApp({ account: oem, path: `/jobs/${job.id}` });
  await saveJobScreenshot(page, 'job-detail-one-filter', FULL_HEIGHT);

  await pressButton(page, 'Close Ticket');
  await saveScreenshot(page, 'app/job-detail-close');
  await pressButton(page, 'Cancel');

  await goOffline(page);
  await expect(page.getByRole('button', { name: 'Close Ticket' })).toBeDisabled();
  await saveScreenshot(page, 'app/job-detail-offline');
  await failRequests(page, JOB_URL);
  await page.context().setOffline(false);
  await captureWhenShown(page, 'Could not refresh this job', 'job-detail-refresh-failed');
});

test('Raise Issue, and the second round that it starts', async ({ openApp }) => {
  test.slow();
  const scenario = await createJobScenario('Delivered');
  const { oem, technician, job } = scenario;
  const page = await openApp({ account: oem, path: `/jobs/${job.id}/raise-issue` });
  await expect(page.getByLabel('What is wrong?')).toBeVisible();
  await saveScreenshot(page, 'app/raise-issue');

  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await pressButton(page, 'Send Issue');
  await denyCamera(page);
  await saveScreenshot(page, 'app/raise-issue-errors', { height: 1000 });

  await page.getByRole('checkbox').first().click();
  await fillFields(page, { 'What is wrong?': 'The lamp came back on after 200 km.' });
  await addPhotos(page, ['filter-before.jpg', 'filter-before-2.jpg']);
  await captureWhenShown(page, '2 of 10', 'raise-issue-photos');

  await page.reload();
  await expect(page.getByText('2 of 10')).toBeVisible();
  await goOffline(page);
  await captureWhenShown(page, 'You need a connection', 'raise-issue-restored-offline');
  await page.context().setOffline(false);
  await pressButton(page, 'Send Issue');
  await expect(page.getByText('Issue sent to the centre')).toBeVisible();
  await page.goto(`/jobs/${job.id}`);
  await saveJobScreenshot(page, 'job-detail-Disputed');

  const staffPage = await openApp({ account: technician, path: `/jobs/${job.id}` });
  await saveJobScreenshot(staffPage, 'staff-job-detail-Disputed');

  const secondRound = await moveJobToStatus(scenario, 'QualityCheck');
  await captureWhenShown(page, 'Quality check is under way', 'job-detail-second-round-started');
  await completeFilterQc(secondRound, secondRound.job.filters[0]!, {
    back_pressure_before_kpa: '9.1',
    back_pressure_after_kpa: '3.8',
    weight_before_kg: '14.630',
    weight_after_kg: '14.520',
    cleaning_method: 'thermal',
  });
  await moveJobToStatus(secondRound, 'Delivered');
  await expect(page.getByText('Round 1 · Passed')).toBeVisible();
  await saveJobScreenshot(page, 'job-detail-second-round', 1200);
});

test('an acceptance that fails', async ({ openApp }) => {
  const { technician, job } = await createJobScenario('CentreSelected');
  const page = await openApp({ account: technician, path: `/jobs/${job.id}` });
  await failRequests(page, /\/accept$/);
  await pressButton(page, 'Accept');
  await captureWhenShown(page, 'Could not reach Sootline', 'staff-accept-failed');
});

test('rejecting and transferring an incoming job', async ({ openApp }) => {
  const { technician, job } = await createJobScenario('CentreSelected');
  const page = await openApp({ account: technician, path: `/jobs/${job.id}` });
  await pressButton(page, 'Reject');
  await pressButton(page, 'Reject Job');
  await saveScreenshot(page, 'app/staff-reject');
  await pressButton(page, 'Close');

  await stallRequests(page, CENTRE_LIST_URL);
  await pressButton(page, 'Transfer');
  await captureLoadingState(page, 'staff-transfer-loading');
  await failRequests(page, CENTRE_LIST_URL);
  await page.reload();
  await captureWhenShown(page, 'Centres did not load', 'staff-transfer-failed');
  await goOffline(page);
  await captureWhenShown(page, 'not on your phone', 'staff-transfer-offline');

  await page.route(CENTRE_LIST_URL, (route) =>
    route.fulfill({ json: { results: [], next: null } }),
  );
  await page.context().setOffline(false);
  await captureWhenShown(page, 'No other centre is taking jobs', 'staff-transfer-empty');

  await page.unroute(CENTRE_LIST_URL);
  await page.reload();
  await page.getByRole('radio').first().click();
  await saveScreenshot(page, 'app/staff-transfer');
  await page.getByText('in a straight line').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'app/staff-transfer-end');
  await pressButton(page, 'Continue');
  await saveScreenshot(page, 'app/staff-transfer-reason');
});
