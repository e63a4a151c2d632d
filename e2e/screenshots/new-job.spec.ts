import type { Page } from '@playwright/test';
import { createApprovedOem, createSubmittedJob } from '@sootline/test-support';
import type { FixtureName } from '@sootline/test-support';

import { addPhotos, fillFields, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { goOffline, stallRequests } from '../support/network';
import { saveScreenshot } from '../support/screenshots';
import { captureWhenShown } from './capture';

const PHOTO_NAMES: FixtureName[] = ['filter-before.jpg', 'filter-before-2.jpg', 'filter-after.jpg'];
const UPLOAD_URL = '**/api/jobs/*/images';

function fillVehicle(page: Page) {
  return fillFields(page, {
    Registration: 'MH 12 RT 2204',
    Make: 'Tata',
    Model: 'Signa 4825',
    Year: '2023',
    Odometer: '1,84,200',
  });
}

async function fillJob(page: Page) {
  await fillVehicle(page);
  await pressButton(page, 'Done');
  await fillFields(page, { 'Filter 1 serial': 'A0014907492-21B' });
  await addPhotos(page, PHOTO_NAMES);
  await expect(page.getByText('3 of 10')).toBeVisible();
}

async function submitJob(page: Page) {
  await pressButton(page, 'Submit');
  await expect(page.getByText(/^Job saved/)).toBeVisible();
  await expect(page.getByText(/^Job saved/)).toBeHidden();
}

test('New Job, empty and with errors', async ({ openApp }) => {
  const page = await openApp({ account: await createApprovedOem(), path: '/jobs/new' });
  await expect(page.getByText('Registration', { exact: true })).toBeVisible();
  await saveScreenshot(page, 'app/new-job-empty');

  await pressButton(page, 'Submit');
  await captureWhenShown(page, 'Add at least one photo.', 'new-job-errors', 1500);

  await page.evaluate(() => localStorage.setItem('deniedPhotoSource', 'camera'));
  await pressButton(page, 'Add a photo');
  await saveScreenshot(page, 'app/new-job-photo-source');

  await pressButton(page, 'Take photo');
  await page.getByRole('button', { name: 'Open Settings' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'app/new-job-camera-denied');
});

test('New Job, filled in', async ({ openApp }) => {
  const page = await openApp({ account: await createApprovedOem(), path: '/jobs/new' });
  await fillJob(page);
  await saveScreenshot(page, 'app/new-job-filled');

  await pressButton(page, 'View or remove photo 1');
  await page.getByRole('radio', { name: 'A0014907492-21B' }).click();
  await saveScreenshot(page, 'app/new-job-photo');
  await pressButton(page, 'Close');

  await pressButton(page, 'Add a filter');
  await fillFields(page, { 'Filter 2 serial': 'A0014907492-21B' });
  await page.getByRole('button', { name: 'Edit vehicle' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'app/new-job-duplicate-serial');

  await pressButton(page, 'Discard draft');
  await saveScreenshot(page, 'app/new-job-discard');
  await pressButton(page, 'Keep draft');

  await pressButton(page, 'Back');
  await captureWhenShown(page, 'Continue this draft', 'jobs-draft');
});

test('New Job, without an odometer', async ({ openApp }) => {
  const page = await openApp({ account: await createApprovedOem(), path: '/jobs/new' });
  await fillVehicle(page);
  await page.getByRole('switch', { name: 'No odometer' }).click();
  await fillFields(page, { 'Engine hours': '6400' });
  await saveScreenshot(page, 'app/new-job-no-odometer');
});

test('a queued job, from offline to sent', async ({ openApp }) => {
  const account = await createApprovedOem();
  await createSubmittedJob(account);
  const page = await openApp({ account });
  await pressButton(page, 'New Job');
  await fillJob(page);
  await goOffline(page);
  await captureWhenShown(page, 'You are offline', 'new-job-offline');
  await submitJob(page);
  await saveScreenshot(page, 'app/jobs-queued-offline');

  let failingPhotoId: string | undefined;
  await page.route(UPLOAD_URL, async (route) => {
    const photoId = /filename="(.+?)\.jpg"/.exec(route.request().postData() ?? '')?.[1];
    failingPhotoId ??= photoId;
    await (photoId === failingPhotoId ? route.abort() : route.continue());
  });
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: 'Retry photo 1' })).toBeVisible();
  await saveScreenshot(page, 'app/jobs-queued-photo-failed');

  await stallRequests(page, UPLOAD_URL);
  await expect(page.getByText('Sending', { exact: true })).toBeVisible();
  await saveScreenshot(page, 'app/jobs-queued-sending');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(page.getByText('Submitted', { exact: true })).toHaveCount(2);
});

test('a refused job', async ({ openApp }) => {
  const page = await openApp({ account: await createApprovedOem(), path: '/jobs/new' });
  const errors = [{ code: 'invalid_image', detail: 'The image is truncated.', attr: 'file' }];
  await page.route(
    UPLOAD_URL,
    (route) => route.fulfill({ status: 400, json: { type: 'validation_error', errors } }),
    { times: 1 },
  );
  await fillJob(page);
  await submitJob(page);
  await captureWhenShown(page, 'This job could not be sent', 'jobs-queued-refused');

  await pressButton(page, 'Edit job MH 12 RT 2204');
  await captureWhenShown(page, '3 of 10', 'new-job-refused');
});
