import { generateReport } from '@sootline/api-client';
import { completeFilterQc, createJobScenario, moveJobToStatus } from '@sootline/test-support';

import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { saveScreenshot } from '../support/screenshots';

const REPORT_URL = /\/api\/jobs\/.*\/report/;
// Chromium's PDF viewer gives no signal when it has drawn a page.
const PDF_RENDER_DURATION_MS = 2000;

test('Report Viewer', async ({ openApp }) => {
  const { oem, job } = await createJobScenario('Delivered');
  const page = await openApp({ account: oem, path: `/jobs/${job.id}/report` });
  await expect(page.getByRole('button', { name: 'Save to device' })).toBeVisible();
  await page.waitForTimeout(PDF_RENDER_DURATION_MS);
  await saveScreenshot(page, 'app/report-viewer');

  await stallRequests(page, REPORT_URL);
  await page.reload();
  await expect(page.getByText('Downloading the report')).toBeVisible();
  await saveScreenshot(page, 'app/report-viewer-loading');

  await failRequests(page, REPORT_URL);
  await page.reload();
  await expect(page.getByText('Could not download the report')).toBeVisible();
  await saveScreenshot(page, 'app/report-viewer-failed');
});

test('Report Viewer with an earlier revision', async ({ openApp }) => {
  const scenario = await createJobScenario('QualityCheck');
  const { technician, job } = scenario;
  for (const filter of job.filters) await completeFilterQc(scenario, filter);
  await generateReport(technician.client, job.id);
  await moveJobToStatus(scenario, 'Delivery');
  const page = await openApp({ account: technician, path: `/jobs/${job.id}/report?revision=1` });
  await expect(page.getByRole('button', { name: 'Save to device' })).toBeVisible();
  await page.waitForTimeout(PDF_RENDER_DURATION_MS);
  await saveScreenshot(page, 'app/report-viewer-earlier');
});

test('Report Viewer before there is a report', async ({ openApp }) => {
  const { oem, job } = await createJobScenario('Submitted');
  const page = await openApp({ account: oem, path: `/jobs/${job.id}/report` });
  await expect(page.getByText('No report yet')).toBeVisible();
  await saveScreenshot(page, 'app/report-viewer-missing');
});

test('photo viewer', async ({ openApp }) => {
  const { oem, job } = await createJobScenario('Delivered');
  const page = await openApp({ account: oem, path: `/jobs/${job.id}` });
  await page.getByRole('button', { name: /View After Images/ }).click();
  await page.getByRole('button', { name: 'Next photo' }).click();
  await expect(page.getByText('2 of 2')).toBeVisible();
  await saveScreenshot(page, 'app/photo-viewer');

  await page.mouse.dblclick(260, 380, { delay: 50 });
  await expect(page.getByRole('button', { name: 'Previous photo' })).toBeDisabled();
  await saveScreenshot(page, 'app/photo-viewer-zoomed');

  await page.route('**/*', (route) =>
    route.request().resourceType() === 'image' ? route.abort() : route.continue(),
  );
  await page.reload();
  await expect(page.getByText('Could not load this photo.').first()).toBeVisible();
  await saveScreenshot(page, 'app/photo-viewer-failed');

  await page.goto(`/jobs/${job.id}/photos?imageId=removed`);
  await expect(page.getByText('This photo is not available')).toBeVisible();
  await saveScreenshot(page, 'app/photo-viewer-missing');
});
