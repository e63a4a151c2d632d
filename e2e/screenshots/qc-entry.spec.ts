import type { Page } from '@playwright/test';
import { updateEmployee, updateQcValues } from '@sootline/api-client';
import {
  createJobScenario,
  createStaffedCentre,
  getDemoAccount,
  moveJobToStatus,
} from '@sootline/test-support';
import { randomUUID } from 'node:crypto';

import { addPhotos, fillFields, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/network';
import { saveScreenshot } from '../support/screenshots';
import { captureWhenShown } from './capture';
import { denyCamera } from './deny-camera';

const serials = ['A0014907492-21B', '5295609-0417'];
const OFFLINE_TOAST = /It will be sent when you are online/;

async function fillPassingValues(page: Page) {
  await fillFields(page, {
    'Back-pressure before': '16.2',
    'Back-pressure after': '4.2',
    'Weight before': '14.820',
    'Weight after': '14.550',
  });
  await page.getByRole('radio', { name: 'Pass' }).click();
  await page.getByRole('radio', { name: 'Thermal' }).click();
}

test('errors and a conflict', async ({ openApp }) => {
  test.slow();
  const { technician, job } = await createJobScenario('Processing', { serials });
  const filter = job.filters[0]!;
  const page = await openApp({ account: technician, path: `/jobs/${job.id}` });
  await pressButton(page, /^A0014907492-21B/);

  await fillFields(page, { 'Back-pressure before': '18.4', 'Weight before': '14.6.2' });
  await page.getByRole('radio', { name: 'Fail' }).click();
  await pressButton(page, 'Save QC');
  await saveScreenshot(page, 'app/qc-entry-errors', { height: 1400 });

  await fillFields(page, { 'Weight before': '14.62' });
  await page.getByLabel('Why did it fail?').click();
  await page.getByText('Cracked').click();
  await page.getByRole('switch', { name: 'Not cleaned' }).click();
  await saveScreenshot(page, 'app/qc-entry-not-cleaned', { height: 1400 });

  await denyCamera(page);
  await saveScreenshot(page, 'app/qc-entry-camera-denied', { height: 1400 });

  await goOffline(page);
  await pressButton(page, 'Save QC');
  await updateQcValues(technician.client, job.id, filter.id, {
    version: filter.version,
    back_pressure_before_kpa: '18.4',
    weight_before_kg: '14.9',
  });
  await page.context().setOffline(false);
  await expect(page.getByText(/^Not sent/).last()).toBeVisible();
  await expect(page.getByText(OFFLINE_TOAST)).toBeHidden();
  await saveScreenshot(page, 'app/checklist-refused');
  await pressButton(page, /^A0014907492-21B/);
  await saveScreenshot(page, 'app/qc-entry-refused');
  await pressButton(page, 'Compare values');
  await saveScreenshot(page, 'app/qc-entry-conflict');
});

test('queued offline, then no longer accessible', async ({ openApp }) => {
  const { technician, job } = await createJobScenario('Processing', { serials });
  const page = await openApp({ account: technician });
  await page.getByRole('tab', { name: /^In progress/ }).click();
  await page.getByText(job.ticket_number).click();
  await pressButton(page, /^A0014907492-21B/);
  await goOffline(page);
  await fillPassingValues(page);
  await addPhotos(page, ['filter-after.jpg']);
  await expect(page.getByRole('button', { name: 'View or remove photo 1' })).toBeVisible();
  await pressButton(page, 'Save and next');
  await expect(page.getByText(/^Filter 2 of 2/)).toBeVisible();
  await expect(page.getByText(OFFLINE_TOAST)).toBeHidden();
  await fillFields(page, { 'Weight before': '13.9' });
  await pressButton(page, 'Back');
  await saveScreenshot(page, 'app/checklist-queued');
  await pressButton(page, /^A0014907492-21B/);
  await saveScreenshot(page, 'app/qc-entry-queued', { height: 1250 });
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  // A job is transferred only before acceptance, so during QC it is the technician who moves.
  const { centre } = await createStaffedCentre();
  const admin = await getDemoAccount('admin');
  await updateEmployee(admin.client, technician.user.id, { centre_id: centre.id });
  await page.context().setOffline(false);
  await expect(page.getByText(/no longer with your centre/)).toBeVisible();
  await saveScreenshot(page, 'app/queue-unsent-qc');
  await pressButton(page, /^QC for A0014907492-21B/);
  await saveScreenshot(page, 'app/qc-entry-unavailable');
  await pressButton(page, 'Discard my changes');
  await saveScreenshot(page, 'app/qc-entry-discard');
});

test('a second round in inches of water', async ({ openApp }) => {
  const disputed = await createJobScenario('Disputed', { serials });
  const { technician, job } = await moveJobToStatus(disputed, 'Processing');
  const path = `/jobs/${job.id}/filters/${job.filters[0]!.id}`;
  const page = await openApp({ account: technician, path });
  await page.getByRole('tab', { name: 'inH₂O' }).click();
  await fillPassingValues(page);
  await saveScreenshot(page, 'app/qc-entry-second-round', { height: 1400 });
});

test('a filter that is not in the job', async ({ openApp }) => {
  const { technician, job } = await createJobScenario('Processing', { serials });
  const path = `/jobs/${job.id}/filters/${randomUUID()}`;
  const page = await openApp({ account: technician, path });
  await captureWhenShown(page, 'This filter is not in the job', 'qc-entry-unknown-filter');
});

test('locked', async ({ openApp }) => {
  const { technician, job } = await createJobScenario('Delivery', { serials });
  const path = `/jobs/${job.id}/filters/${job.filters[0]!.id}`;
  const page = await openApp({ account: technician, path });
  await captureWhenShown(page, 'Read only', 'qc-entry-locked');
});
