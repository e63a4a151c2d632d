import type { Page } from '@playwright/test';
import { generateReport, getJob } from '@sootline/api-client';
import {
  completeFilterQc,
  createApprovedOem,
  createJobScenario,
  moveJobToStatus,
} from '@sootline/test-support';

import { addPhotos, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { saveScreenshot } from '../support/screenshots';
import { captureWhenShown } from './capture';

const REPORT_URL = /\/api\/jobs\/.*\/report/;
// Chromium's PDF viewer gives no signal when it has drawn a page.
const PDF_RENDER_DURATION_MS = 2000;

async function captureReport(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('button', { name: 'Save to device' })).toBeVisible();
  await page.waitForTimeout(PDF_RENDER_DURATION_MS);
  await saveScreenshot(page, `app/${name}`);
}

test('Report Viewer', async ({ openApp }) => {
  const { oem, job } = await createJobScenario('Delivered');
  const page = await openApp({
    account: oem,
    path: `/jobs/${job.id}/report`,
    prepare: (page) => stallRequests(page, REPORT_URL),
  });
  await captureWhenShown(page, 'Downloading the report', 'report-viewer-loading');

  await failRequests(page, REPORT_URL);
  await page.reload();
  await captureWhenShown(page, 'Could not download the report', 'report-viewer-failed');

  await goOffline(page);
  await captureWhenShown(page, 'This report is not on your phone yet', 'report-viewer-offline');

  await page.unroute(REPORT_URL);
  await page.context().setOffline(false);
  await captureReport(page, 'report-viewer');

  await pressButton(page, 'Save to device');
  await captureWhenShown(page, 'Saved', 'report-viewer-saved');
});

test('Report Viewer with an earlier revision', async ({ openApp }) => {
  const scenario = await createJobScenario('QualityCheck');
  const { technician, job } = scenario;
  for (const filter of job.filters) await completeFilterQc(scenario, filter);
  await generateReport(technician.client, job.id);
  await moveJobToStatus(scenario, 'Delivery');
  const page = await openApp({ account: technician, path: `/jobs/${job.id}/report?revision=1` });
  await captureReport(page, 'report-viewer-earlier');
});

test('Report Viewer with an outdated report', async ({ openApp }) => {
  const scenario = await createJobScenario('QualityCheck');
  const { technician, job } = scenario;
  for (const filter of job.filters) await completeFilterQc(scenario, filter);
  await generateReport(technician.client, job.id);
  const { filters } = await getJob(technician.client, job.id);
  await completeFilterQc(scenario, filters[0]!, { weight_after_kg: '14.500' });
  const page = await openApp({ account: technician, path: `/jobs/${job.id}/report` });
  await expect(page.getByText('The QC results changed')).toBeVisible();
  await captureReport(page, 'report-viewer-outdated');
});

test('Report Viewer with an unreadable file', async ({ openApp }) => {
  const { oem, job } = await createJobScenario('Delivered');
  const page = await openApp({
    account: oem,
    path: `/jobs/${job.id}/report`,
    prepare: (page) => page.route(REPORT_URL, (route) => route.fulfill({ body: 'Not a PDF' })),
  });
  await captureWhenShown(page, 'Could not show this PDF', 'report-viewer-unreadable');
});

test('Report Viewer before there is a report', async ({ openApp }) => {
  const { oem, job } = await createJobScenario('Submitted');
  const page = await openApp({ account: oem, path: `/jobs/${job.id}/report` });
  await captureWhenShown(page, 'No report yet', 'report-viewer-missing');
});

test('photo viewer', async ({ openApp }) => {
  const { oem, job } = await createJobScenario('Delivered');
  const page = await openApp({ account: oem, path: `/jobs/${job.id}` });
  await pressButton(page, /View After Images/);
  await pressButton(page, 'Next photo');
  await captureWhenShown(page, '2 of 2', 'photo-viewer');

  await page.mouse.dblclick(260, 380, { delay: 50 });
  await expect(page.getByRole('button', { name: 'Previous photo' })).toBeDisabled();
  await saveScreenshot(page, 'app/photo-viewer-zoomed');

  await pressButton(page, 'Save to device');
  await captureWhenShown(page, 'Saved DPF', 'photo-viewer-saved');

  await page.route('**/*', (route) =>
    route.request().resourceType() === 'image' ? route.abort() : route.continue(),
  );
  await page.reload();
  await captureWhenShown(page, 'Could not load this photo.', 'photo-viewer-failed');

  await goOffline(page);
  await captureWhenShown(page, 'not on your phone yet', 'photo-viewer-offline');
});

test('photo viewer without its photo', async ({ openApp }) => {
  const { oem, job } = await createJobScenario('Submitted');
  const page = await openApp({ account: oem, path: `/jobs/${job.id}/photos?imageId=removed` });
  await captureWhenShown(page, 'This photo is not available', 'photo-viewer-missing');
});

test("a form's photo viewer", async ({ openApp }) => {
  const page = await openApp({ account: await createApprovedOem(), path: '/jobs/new' });
  await addPhotos(page, ['filter-before.jpg', 'filter-after.jpg']);
  await pressButton(page, 'View or remove photo 2');
  await captureWhenShown(page, '2 of 2', 'form-photo-viewer');

  await page.mouse.dblclick(260, 300, { delay: 50 });
  await expect(page.getByRole('button', { name: 'Previous photo' })).toBeDisabled();
  await saveScreenshot(page, 'app/form-photo-viewer-zoomed');
});
