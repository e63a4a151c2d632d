import {
  acceptJob,
  advanceJob,
  changePromisedDate,
  createComment,
  disputeJob,
  getJob,
  transferJob,
  uploadJobImage,
} from '@sootline/api-client';
import {
  completeFilterQc,
  createJobScenario,
  createStaffedCentre,
  getFixturePath,
  moveJobToStatus,
  readFixture,
} from '@sootline/test-support';
import { randomUUID } from 'node:crypto';

import { expect, FAILED_REQUEST, getButton, test } from '../portal/fixtures';
import { findDemoJob } from '../portal/scenarios';
import { saveBothWidths, saveWholePage } from '../portal/screenshots';
import { failRequests, stallRequests } from '../support/network';
import { saveScreenshot } from '../support/screenshots';

const DAY_MS = 86_400_000;

/** A disputed job with a transfer, a shipment, a changed promise, a failed filter and a comment. */
async function createEventfulJob() {
  const getFutureDate = (days: number) =>
    new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10);
  const selected = await createJobScenario('CentreSelected');
  const scenario = { ...selected, ...(await createStaffedCentre()) };
  const { job, oem, centre, technician } = scenario;
  const from_status = 'CentreSelected';
  await transferJob(selected.technician.client, job.id, {
    from_status,
    centre_id: centre.id,
    reason: 'Our kiln is under repair.',
  });
  await acceptJob(technician.client, job.id, { from_status, promised_date: getFutureDate(3) });
  await advanceJob(technician.client, job.id, {
    from_status: 'Accepted',
    to_status: 'Logistics',
    shipment: {
      carrier: 'VRL Logistics',
      docket_number: 'PN4471902',
      eway_bill_number: '181004527731',
    },
  });
  await changePromisedDate(technician.client, job.id, {
    promised_date: getFutureDate(5),
    reason: 'The truck arrived late.',
  });
  await moveJobToStatus(scenario, 'QualityCheck');
  const { filters } = await getJob(technician.client, job.id);
  await completeFilterQc(scenario, filters[0], { cleaning_method: 'thermal' });
  await completeFilterQc(scenario, filters[1], {
    back_pressure_after_kpa: '15.1',
    qc_pass: false,
    failure_reason: 'still_restricted',
  });
  await moveJobToStatus(scenario, 'Delivered');
  const image = await uploadJobImage(oem.client, job.id, {
    id: randomUUID(),
    kind: 'dispute',
    file: readFixture('filter-before.jpg'),
  });
  await disputeJob(oem.client, job.id, {
    from_status: 'Delivered',
    reason: 'The warning lamp is on again.',
    filter_ids: [filters[1].id],
    image_ids: [image.id],
  });
  await createComment(oem.client, job.id, { id: randomUUID(), text: 'When can you collect it?' });
  return scenario;
}

test('portal disputed job', async ({ page, openPortal }) => {
  const scenario = await createEventfulJob();
  await openPortal(`/jobs/${scenario.job.id}`);
  await page.getByLabel('Add a comment').fill('The centre will call you today.');
  await page.locator('[type=file]').setInputFiles(getFixturePath('filter-after.jpg'));
  await getButton(page, 'Send').click();
  await expect(page.getByRole('article')).toHaveCount(2);
  await saveBothWidths(page, 'job-disputed');

  await getButton(page, 'Decline dispute').click();
  await saveScreenshot(page, 'portal/job-decline-dispute');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Cancel job').click();
  await saveScreenshot(page, 'portal/job-cancel');
  await getButton(page, 'Keep job').click();

  await moveJobToStatus(scenario, 'QualityCheck');
  const { filters } = await getJob(scenario.technician.client, scenario.job.id);
  await completeFilterQc(scenario, filters[1], {
    back_pressure_before_kpa: '15.1',
    weight_before_kg: '14.550',
    weight_after_kg: '14.410',
  });
  await moveJobToStatus(scenario, 'Delivered');
  await expect(page.getByText('Waiting for the customer to check')).toBeVisible();
  await saveWholePage(page, 'job-two-rounds');
});

test('portal submitted job and filter history', FAILED_REQUEST, async ({ page, openPortal }) => {
  await openPortal(`/jobs/${(await findDemoJob({ status: ['Submitted'] })).id}`);
  await page.locator('[type=file]').setInputFiles(getFixturePath('report.pdf'));
  await getButton(page, 'Send').click();
  await saveWholePage(page, 'job-submitted');

  await page.goto(`/jobs/${(await findDemoJob({ search: 'KA 51 AF 7710' })).id}`);
  await page.getByRole('link', { name: 'History' }).first().click();
  await expect(page.getByText('Next cleaning').first()).toBeVisible();
  await saveBothWidths(page, 'filter-history');

  await page.goto('/filters/UNKNOWN-1');
  await saveWholePage(page, 'filter-history-empty');
  await page.goto(`/jobs/${randomUUID()}`);
  await saveWholePage(page, 'job-not-found');
  await page.goto('/jobs?view=overdue&status=Closed');
  await saveWholePage(page, 'jobs-filtered-no-match');
  await page.goto('/accounts?status=all&search=malwa');
  await saveWholePage(page, 'account-hindi-name');
  await page.goto('/jobs?view=overdue');
  await saveBothWidths(page, 'jobs-overdue');
  await page.getByRole('table').getByRole('link').first().click();
  await expect(page.getByText('Timeline')).toBeVisible();
  await saveWholePage(page, 'job-overdue');

  await page.getByRole('link', { name: /^Deccan Motors/ }).click();
  await expect(page.getByText('People')).toBeVisible();
  await saveWholePage(page, 'account-linked');
  await page.getByRole('link', { name: 'See its jobs' }).click();
  await expect(page.getByText(/^Only Deccan/)).toBeVisible();
  await saveScreenshot(page, 'portal/jobs-of-account');

  await page.goto(`/jobs/${(await findDemoJob({ status: ['QualityCheck'] })).id}`);
  await saveWholePage(page, 'job-quality-check');
});

for (const status of ['Closed', 'Cancelled', 'Rejected'] as const) {
  test(`portal ${status} job`, async ({ page, openPortal }) => {
    await openPortal(`/jobs/${(await createJobScenario(status)).job.id}`);
    await expect(page.getByText('No comments yet.')).toBeVisible();
    await saveScreenshot(page, `portal/job-${status.toLowerCase()}`);
  });
}

test('portal comments that fail to load', FAILED_REQUEST, async ({ page, openPortal }) => {
  await failRequests(page, '**/api/jobs/*/comments*');
  await openPortal(`/jobs/${(await findDemoJob({ status: ['Submitted'] })).id}`);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshot(page, 'portal/job-comments-failed');
});

test('portal roles', async ({ page, openPortal }) => {
  await openPortal('/roles');
  await saveBothWidths(page, 'roles');
});

for (const { name, path, url } of [
  { name: 'analytics', path: '/analytics', url: '**/api/analytics?*' },
  { name: 'roles', path: '/roles', url: /\/api\/(roles|employees)/ },
  { name: 'job', path: '/jobs/1', url: '**/api/jobs/1' },
  { name: 'filter-history', path: '/filters/AB-1001', url: '**/api/filters/*' },
]) {
  test(`portal ${name} page: loading and failed`, FAILED_REQUEST, async ({ page, openPortal }) => {
    await stallRequests(page, url);
    await openPortal(path);
    await expect(page.locator('[aria-busy=true]').first()).toBeVisible();
    await saveScreenshot(page, `portal/${name}-loading`);

    await failRequests(page, url);
    await page.reload();
    await expect(getButton(page, 'Retry').first()).toBeVisible();
    await saveWholePage(page, `${name}-failed`);
  });
}
