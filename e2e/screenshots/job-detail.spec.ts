import type { Page } from '@playwright/test';
import { advanceJob, rejectJob, transferJob } from '@sootline/api-client';
import type { JobStatus } from '@sootline/api-client';
import {
  completeFilterQc,
  createJobScenario,
  createStaffedCentre,
  moveJobToStatus,
} from '@sootline/test-support';

import { addPhotos, fillFields, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { saveScreenshot } from '../support/screenshots';

const JOB_URL = /\/api\/jobs\/[0-9a-f-]{36}$/;
const FULL_HEIGHT = 2000;
const OEM_STATUSES: JobStatus[] = ['Submitted', 'Approved', 'Rejected', 'Cancelled'];
const CENTRE_STATUSES: JobStatus[] = [
  'CentreSelected',
  'Accepted',
  'Logistics',
  'Processing',
  'QualityCheck',
  'Delivery',
  'Delivered',
  'Disputed',
  'Closed',
];

async function saveJobScreenshot(page: Page, name: string, height?: number) {
  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeAttached();
  await saveScreenshot(page, `app/${name}`, { height });
}

for (const status of [...OEM_STATUSES, ...CENTRE_STATUSES]) {
  test(`OEM job in ${status}`, async ({ openApp }) => {
    const { oem, job } = await createJobScenario(status);
    const page = await openApp({ account: oem, path: `/jobs/${job.id}` });
    await saveJobScreenshot(page, `job-detail-${status}`);
  });
}

for (const status of CENTRE_STATUSES) {
  test(`staff job in ${status}`, async ({ openApp }) => {
    const { technician, job } = await createJobScenario(status);
    const page = await openApp({ account: technician, path: `/jobs/${job.id}` });
    await saveJobScreenshot(page, `staff-job-detail-${status}`);
  });
}

test('loading, failed and unavailable job', async ({ openApp }) => {
  const { oem, technician, job } = await createJobScenario('Submitted');
  const path = `/jobs/${job.id}`;
  const page = await openApp({ account: oem, path, prepare: (p) => stallRequests(p, JOB_URL) });
  await expect(page.getByRole('heading', { name: 'Job', exact: true })).toBeVisible();
  await saveScreenshot(page, 'app/job-detail-loading');

  await failRequests(page, JOB_URL);
  await page.reload();
  await expect(page.getByText('Could not load this job')).toBeVisible();
  await saveScreenshot(page, 'app/job-detail-failed');

  await page.context().setOffline(true);
  await expect(page.getByText('This job is not on your phone')).toBeVisible();
  await saveScreenshot(page, 'app/job-detail-offline-unopened');

  const staffPage = await openApp({ account: technician, path });
  await expect(staffPage.getByText('This job is not available')).toBeVisible();
  await saveScreenshot(staffPage, 'app/job-detail-unavailable');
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

test('delivered job with a failed filter and long text, at 320 pt', async ({ openApp }) => {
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
  const { oem, job } = await moveJobToStatus(scenario, 'Delivered');

  const page = await openApp({ account: oem, path: `/jobs/${job.id}`, width: 320 });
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

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Close Ticket' })).toBeDisabled();
  await saveScreenshot(page, 'app/job-detail-offline');
  await page.context().setOffline(false);

  await page.getByRole('button', { name: 'Close Ticket' }).click();
  await saveScreenshot(page, 'app/job-detail-close');
});

test('Raise Issue, and the second round that it starts', async ({ openApp }) => {
  const scenario = await createJobScenario('Delivered');
  const { oem, technician, job } = scenario;
  const page = await openApp({ account: oem, path: `/jobs/${job.id}/raise-issue` });
  await expect(page.getByLabel('What is wrong?')).toBeVisible();
  await saveScreenshot(page, 'app/raise-issue');

  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await page.getByRole('button', { name: 'Send Issue' }).click();
  await saveScreenshot(page, 'app/raise-issue-errors');

  await page.getByRole('checkbox').first().click();
  await fillFields(page, { 'What is wrong?': 'The lamp came back on after 200 km.' });
  await addPhotos(page, ['filter-before.jpg', 'filter-before-2.jpg']);
  await expect(page.getByText('2 of 10')).toBeVisible();
  await saveScreenshot(page, 'app/raise-issue-photos');
  await pressButton(page, 'Send Issue');
  await expect(page.getByText('Issue sent to the centre')).toBeVisible();

  const staffPage = await openApp({ account: technician, path: `/jobs/${job.id}` });
  await saveJobScreenshot(staffPage, 'staff-job-detail-issue-photos');

  const secondRound = await moveJobToStatus(scenario, 'QualityCheck');
  await completeFilterQc(secondRound, secondRound.job.filters[0]!, { cleaning_method: 'thermal' });
  await moveJobToStatus(secondRound, 'Delivered');
  await page.goto(`/jobs/${job.id}`);
  await expect(page.getByText('Round 1 · Passed')).toBeVisible();
  await saveJobScreenshot(page, 'job-detail-second-round', 1200);
});

test('rejecting and transferring an incoming job', async ({ openApp }) => {
  const { technician, job } = await createJobScenario('CentreSelected');
  const page = await openApp({ account: technician, path: `/jobs/${job.id}` });
  await page.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('button', { name: 'Reject Job' }).click();
  await saveScreenshot(page, 'app/staff-reject');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Transfer' }).click();
  await page.getByRole('radio').first().click();
  await saveScreenshot(page, 'app/staff-transfer');
  await page.getByRole('button', { name: 'Continue' }).click();
  await saveScreenshot(page, 'app/staff-transfer-reason');
});
