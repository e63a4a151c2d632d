import { createJobScenario } from '@sootline/test-support';

import { expect, FAILED_REQUEST, getButton, test } from '../portal/fixtures';
import { stallWorkbookHalfway, throttleDownloads } from '../portal/network';
import { saveBothWidths, saveWholePage } from '../portal/screenshots';
import { failRequests, stallRequests } from '../support/network';
import { saveScreenshot } from '../support/screenshots';

test('portal analytics and export', FAILED_REQUEST, async ({ page, openPortal }) => {
  await openPortal('/analytics');
  await saveBothWidths(page, 'analytics');

  await getButton(page, 'Export').click();
  await expect(getButton(page, 'Download CSV')).toBeVisible();
  await saveScreenshot(page, 'portal/export');
  await failRequests(page, '**/history.xlsx*');
  await getButton(page, 'Download Excel').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot(page, 'portal/export-failed');
  await throttleDownloads(page, 4000);
  await getButton(page, 'Download CSV').click();
  await expect(page.getByText(/[1-9]\d% done/)).toBeVisible();
  await saveScreenshot(page, 'portal/export-progress');
  await getButton(page, 'Cancel export').click();
});

test('portal analytics without results', async ({ page, openPortal }) => {
  await openPortal('/analytics');
  await page.getByLabel('Period').selectOption('Choose dates…');
  await page.getByLabel('Last day').fill('2015-03-31');
  await getButton(page, 'Apply').click();
  await saveScreenshot(page, 'portal/period-dialog');
  await page.getByLabel('First day').fill('2015-01-01');
  await getButton(page, 'Apply').click();
  await expect(page.getByText('No jobs in this period')).toBeVisible();
  await saveWholePage(page, 'analytics-empty');

  const { centre } = await createJobScenario('Accepted');
  await page.goto(`/analytics?centre_id=${centre.id}`);
  await saveWholePage(page, 'analytics-no-deliveries');
});

test('portal analytics before the first job', async ({ page, openPortal }) => {
  // The demo database has no job before 2016.
  await page.route(/\/api\/analytics(\?|$)/, (route) =>
    route.continue({ url: new URL('?date_to=2015-12-31', route.request().url()).href }),
  );
  await openPortal('/analytics');
  await page.getByRole('link', { name: 'Show all time and all centres' }).click();
  await expect(page.getByText('No jobs yet')).toBeVisible();
  await saveWholePage(page, 'analytics-no-jobs');
});

test('portal Excel export', async ({ page, openPortal }) => {
  await stallWorkbookHalfway(page);
  await openPortal('/analytics');
  await getButton(page, 'Export').click();
  await getButton(page, 'Download Excel').click();
  await expect(page.getByText('40% done')).toBeVisible();
  await saveScreenshot(page, 'portal/export-excel-progress');
  await getButton(page, 'Cancel export').click();

  await stallRequests(page, '**/api/exports/progress/*');
  await getButton(page, 'Export').click();
  await getButton(page, 'Download Excel').click();
  await expect(page.getByText('Preparing the file')).toBeVisible();
  await saveScreenshot(page, 'portal/export-preparing');
});

test('portal export without rows', FAILED_REQUEST, async ({ page, openPortal }) => {
  await openPortal('/jobs?search=zebra');
  await getButton(page, 'Export').click();
  await expect(page.getByText('There is nothing to export')).toBeVisible();
  await saveScreenshot(page, 'portal/export-empty');

  await failRequests(page, '**/api/exports/history-size*');
  await page.reload();
  await getButton(page, 'Export').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshot(page, 'portal/export-size-failed');
});
