import { createComment, getJob, listComments } from '@sootline/api-client';
import {
  completeFilterQc,
  createApprovedOem,
  createJobScenario,
  createSubmittedJob,
  getFixturePath,
  moveJobToStatus,
} from '@sootline/test-support';
import { randomUUID } from 'node:crypto';

import { downloadFile, expect, FAILED_REQUEST, getButton, getRow, test } from './fixtures';
import { findDemoJob } from './scenarios';

test('the filters survive opening a job and reloading', async ({ page, openPortal }) => {
  await openPortal('/jobs');
  await page.getByRole('searchbox').pressSequentially('deccan motors');
  await page.getByLabel('Show status').selectOption('Disputed');
  await expect(page.getByRole('table')).not.toContainText('Closed');

  await page.getByRole('table').getByRole('link').first().click();
  await page.getByRole('main').getByRole('link', { name: 'Jobs', exact: true }).click();
  await page.reload();

  await expect(page.getByRole('searchbox')).toHaveValue('deccan motors');
  await expect(page.getByLabel('Show status')).toHaveValue('Disputed');
});

test('unknown filter values in the URL are ignored', async ({ page, openPortal }) => {
  await openPortal('/jobs?search=Deccan&status=Lost&centre_id=7&period=2026-13-01_2026-01-01');

  await expect(getRow(page, 'Deccan Motors').first()).toBeVisible();
});

test('the Overdue view says how late each job is', async ({ page, openPortal }) => {
  await openPortal('/jobs?view=overdue');

  await expect(getRow(page, 'Deccan Motors')).toContainText(/\d+ days? overdue/);
});

test('a job in quality check says what its delivery needs', async ({ page, openPortal }) => {
  const { job } = await createJobScenario('QualityCheck');
  const [{ serial }] = job.filters;

  await openPortal(`/jobs/${job.id}`);

  await expect(page.getByText(/^Still needed/)).toContainText(
    `results for ${serial}, an after photo for ${serial}`,
  );
});

test('a declined dispute returns the job to Delivered', async ({ page, openPortal }) => {
  const { job, oem } = await createJobScenario('Disputed');
  await openPortal(`/jobs/${job.id}`);

  await getButton(page, 'Decline dispute').click();
  await page.getByLabel('Reason').fill('The lamp is a sensor fault.');
  await getButton(page.getByRole('dialog'), 'Decline dispute').click();

  await expect(page.getByRole('region', { name: 'Timeline' })).toContainText('a sensor fault');
  expect((await getJob(oem.client, job.id)).status).toBe('Delivered');
});

test('a stuck job is cancelled with a reason', async ({ page, openPortal }) => {
  const { job, oem } = await createJobScenario('Logistics');
  await openPortal(`/jobs/${job.id}`);

  await getButton(page, 'Cancel job').click();
  await page.getByLabel('Reason').fill('Lost in transit.');
  await getButton(page.getByRole('dialog'), 'Cancel job').click();

  await expect(page.getByRole('note')).toContainText('Lost in transit.');
  expect((await getJob(oem.client, job.id)).status).toBe('Cancelled');
});

test('the report downloads as a PDF', async ({ page, openPortal }) => {
  await openPortal(`/jobs/${(await findDemoJob({ status: ['Delivered'] })).id}`);

  const { text } = await downloadFile(page, 'Download revision');

  expect(text.slice(0, 5)).toBe('%PDF-');
});

test("the customer's comment appears live", async ({ page, openPortal }) => {
  const oem = await createApprovedOem();
  const job = await createSubmittedJob(oem);
  await openPortal(`/jobs/${job.id}`);
  await expect(page.getByText('No comments yet.')).toBeVisible();

  await createComment(oem.client, job.id, { id: randomUUID(), text: '<b>Gate 2</b>' });

  await expect(page.getByRole('article')).toContainText('<b>Gate 2</b>');
});

test(
  'a comment with a photo arrives once after a lost response',
  FAILED_REQUEST,
  async ({ page, openPortal }) => {
    const oem = await createApprovedOem();
    const job = await createSubmittedJob(oem);
    await openPortal(`/jobs/${job.id}`);
    await page.getByLabel('Add a comment').fill('Is this the second filter?');
    await page.locator('[type=file]').setInputFiles(getFixturePath('filter-after.jpg'));
    await page.route('**/comments', async (route) => {
      if (route.request().method() !== 'POST') return route.continue();
      await route.fetch();
      await route.abort();
    });
    await getButton(page, 'Send').click();
    await expect(page.getByRole('alert')).toContainText('could not be reached');
    await page.unrouteAll({ behavior: 'wait' });

    await getButton(page, 'Send').click();

    await expect(page.getByLabel('Add a comment')).toBeEmpty();
    expect((await listComments(oem.client, job.id)).results).toMatchObject([
      { text: 'Is this the second filter?', images: [{ kind: 'comment' }] },
    ]);
  },
);

test('a reworked filter shows its reduction from the first before value', async ({
  page,
  openPortal,
}) => {
  const scenario = await moveJobToStatus(await createJobScenario('Disputed'), 'QualityCheck');
  const [filter] = (await getJob(scenario.technician.client, scenario.job.id)).filters;
  await completeFilterQc(scenario, filter, {
    back_pressure_before_kpa: '6',
    back_pressure_after_kpa: '4.6',
  });

  await openPortal(`/jobs/${scenario.job.id}`);

  await expect(page.getByRole('region', { name: filter.serial })).toContainText(
    '75%less back-pressure · 18.4 → 4.6 kPa',
  );
});
