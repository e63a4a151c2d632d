import { createApprovedOem, createSubmittedJob, getDemoAccount } from '@sootline/test-support';

import { fillFields, pickFiles, pressButton } from '../support/app';
import { test } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';
import { captureWhenShown } from './capture';

test('Scan serial from a photo', async ({ openApp }) => {
  const otherJob = await createSubmittedJob(await createApprovedOem());
  const serial = otherJob.filters[0]!.serial;
  const page = await openApp({ account: await createApprovedOem(), path: '/jobs/new' });
  await pressButton(page, 'Scan serial of filter 1');
  await captureWhenShown(page, 'Type it instead', 'scan-source');

  await pickFiles(page, 'Take photo', ['filter-before.jpg']);
  await captureWhenShown(page, 'No serial found', 'scan-no-serial');

  const plateText = `MADE IN INDIA\nP/N 5295604\nS/N: ${serial}\nBS6-2023`;
  await page.evaluate((text) => localStorage.setItem('scannedText', text), plateText);
  await pickFiles(page, 'Take photo', ['filter-before.jpg']);
  await captureWhenShown(page, 'Best match', 'scan-candidates');

  await pressButton(page, /Best match/);
  await page.getByText(/has an open job elsewhere/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'app/new-job-serial-warning', { height: 1400 });

  await fillFields(page, { 'Filter 1 serial': '' });
  await page.evaluate(() => localStorage.setItem('deniedPhotoSource', 'camera'));
  await pressButton(page, 'Scan serial of filter 1');
  await captureWhenShown(page, 'Camera access is off', 'scan-camera-denied');
});

test('Scan serial without a usable photo', async ({ openApp }) => {
  const page = await openApp({ account: await createApprovedOem(), path: '/jobs/new' });
  await pressButton(page, 'Scan serial of filter 1');
  await pickFiles(page, 'Choose from gallery', ['report.pdf']);
  await captureWhenShown(page, 'The photo could not be read', 'scan-unreadable');

  await page.evaluate(() => localStorage.setItem('unavailablePhotoSource', 'camera'));
  await pressButton(page, 'Take photo');
  await captureWhenShown(page, 'The camera did not open', 'scan-camera-unavailable');

  await page.evaluate(() => localStorage.setItem('unavailablePhotoSource', 'gallery'));
  await pressButton(page, 'Choose from gallery');
  await captureWhenShown(page, 'The gallery did not open', 'scan-gallery-unavailable');

  await page.evaluate(() => localStorage.setItem('deniedPhotoSource', 'gallery'));
  await pressButton(page, 'Choose from gallery');
  await captureWhenShown(page, 'Photo access is off', 'scan-gallery-denied');
});

test('a live scan from a search field', async ({ openApp }) => {
  const page = await openApp({ account: await getDemoAccount('technician') });
  await pressButton(page, 'Scan a barcode');
  await captureWhenShown(page, 'Turn torch on', 'scan-live');

  await pressButton(page, 'Close');
  await page.evaluate(() => localStorage.setItem('deniedPhotoSource', 'camera'));
  await pressButton(page, 'Scan a barcode');
  await captureWhenShown(page, 'Camera access is off', 'scan-live-denied');
});

test('a live scan with a camera that does not open', async ({ openApp }) => {
  const page = await openApp({ account: await getDemoAccount('technician') });
  await page.evaluate(() => localStorage.setItem('unavailablePhotoSource', 'camera'));
  await pressButton(page, 'Scan a barcode');
  await captureWhenShown(page, 'The camera did not open', 'scan-live-unavailable');
});
