import type { Page } from '@playwright/test';
import { createComment } from '@sootline/api-client';
import { createJobScenario, moveJobToStatus } from '@sootline/test-support';
import { randomUUID } from 'node:crypto';

import { addPhotos, fillFields, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/network';
import { saveScreenshot } from '../support/screenshots';
import { captureWhenShown } from './capture';

const DAY_MS = 24 * 60 * 60 * 1000;

test('from an urgent incoming job to its receipt', async ({ openApp }) => {
  test.slow();
  const scenario = await createJobScenario('CentreSelected', {
    submission: { is_vehicle_off_road: true },
  });
  const { oem, technician, job } = scenario;
  const path = `/jobs/${job.id}`;
  await createComment(oem.client, job.id, { id: randomUUID(), text: 'Use the north gate.' });
  const page = await openApp({ account: technician, path });
  await page.getByRole('combobox').click();
  await saveScreenshot(page, 'app/staff-promised-date-choices');
  await page.getByRole('radio', { name: /In 3 days/ }).click();
  await saveScreenshot(page, 'app/staff-incoming-off-road');
  await pressButton(page, 'Accept');

  await pressButton(page, /^Due /);
  await page.getByRole('combobox').click();
  await page.getByRole('radio', { name: /In 5 days/ }).click();
  await fillFields(page, { Reason: 'The oven is down until Monday.' });
  await saveScreenshot(page, 'app/staff-promised-date-change');
  await pressButton(page, 'Save Date');

  await pressButton(page, 'Advance to Logistics');
  await fillFields(page, {
    Carrier: 'Own pickup',
    'Docket number': '88410273',
    'E-way bill number': '3510',
  });
  await pressButton(page, 'Advance Stage');
  await saveScreenshot(page, 'app/staff-advance-shipment');
  await fillFields(page, { 'E-way bill number': '3510 0123 4567' });
  await pressButton(page, 'Advance Stage');
  await pressButton(page, 'Correct details: Logistics');
  await fillFields(page, { 'Delivery challan number': 'DC/27/0412' });
  await saveScreenshot(page, 'app/staff-shipment-correction');
  await pressButton(page, 'Save Details');
  await expect(page.getByText('Details saved')).toBeVisible();

  const oemPage = await openApp({ account: oem, path });
  await expect(oemPage.getByText(/^Expected back by/)).toBeVisible();
  await saveScreenshot(oemPage, 'app/job-detail-shipment', { height: 1500 });

  await moveJobToStatus(scenario, 'Delivery');
  await pressButton(page, 'Advance to Delivered');
  await fillFields(page, { 'Received by': 'Sanjay More' });
  await addPhotos(page, ['filter-after.jpg']);
  await expect(page.getByRole('button', { name: 'View or remove photo 1' })).toBeVisible();
  await saveScreenshot(page, 'app/staff-advance-receipt');
  await pressButton(page, 'Advance Stage');
  await page.getByRole('button', { name: 'Correct details: Delivered' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'app/staff-timeline-receipt');
});

test('an incoming job offline', async ({ openApp }) => {
  const { technician, job } = await createJobScenario('CentreSelected');
  const page = await openApp({ account: technician, path: `/jobs/${job.id}` });
  await expect(page.getByRole('button', { name: 'Accept' })).toBeEnabled();
  await goOffline(page);
  await expect(page.getByRole('button', { name: 'Accept' })).toBeDisabled();
  await saveScreenshot(page, 'app/staff-job-detail-offline');
});

test('a first promised date, and a stage without shipment details', async ({ openApp }) => {
  const { technician, job } = await createJobScenario('Logistics');
  const page = await openApp({ account: technician, path: `/jobs/${job.id}` });
  await pressButton(page, /^Promise a date/);
  await pressButton(page, 'Save Date');
  await captureWhenShown(page, 'Choose a date.', 'staff-promised-date-errors');

  await pressButton(page, 'Back');
  await pressButton(page, 'Advance to Processing');
  await saveScreenshot(page, 'app/staff-advance-note');
});

test('cancelling a job', async ({ openApp }) => {
  const { oem, job } = await createJobScenario('Submitted');
  const page = await openApp({ account: oem, path: `/jobs/${job.id}` });
  await pressButton(page, /^Cancel job/);
  await saveScreenshot(page, 'app/job-detail-cancel');
});

test('an overdue job', async ({ openApp }) => {
  const scenario = await createJobScenario('Processing');
  const path = `/jobs/${scenario.job.id}`;
  const pastDate = new Date(Date.now() - 2 * DAY_MS).toISOString().slice(0, 10);
  // The server refuses a promised date in the past, so the response is rewritten.
  const prepare = (page: Page) =>
    page.route(`**/api${path}`, async (route) => {
      const response = await route.fetch();
      const job = await response.json();
      await route.fulfill({
        response,
        json: { ...job, promised_date: pastDate, is_overdue: true },
      });
    });

  for (const role of ['oem', 'technician'] as const) {
    const page = await openApp({ account: scenario[role], path, prepare });
    await expect(page.getByText(/days overdue$/)).toBeVisible();
    await saveScreenshot(page, `app/job-detail-overdue-${role}`);
  }
});
