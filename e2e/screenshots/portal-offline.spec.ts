import type { Page } from '@playwright/test';

import { expect, FAILED_REQUEST, getButton, test, waitUntilLoaded } from '../portal/fixtures';
import { blockLiveUpdates } from '../portal/network';
import { findDemoJob } from '../portal/scenarios';
import { PAGE_NAMES } from '../portal/screenshots';
import { failRequests } from '../support/network';
import { saveScreenshot } from '../support/screenshots';

async function saveOfflineScreenshot(page: Page, name: string) {
  await waitUntilLoaded(page);
  await failRequests(page, '**/api/**');
  // Returning to the tab refreshes its queries.
  await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText('may be out of date')).toBeVisible();
  await saveScreenshot(page, `portal/${name}-offline`);
}

test.beforeEach(({ page }) => blockLiveUpdates(page));

for (const name of PAGE_NAMES) {
  test(`portal ${name} offline`, FAILED_REQUEST, async ({ page, openPortal }) => {
    await openPortal(`/${name}`);
    await saveOfflineScreenshot(page, name);
  });
}

test('portal job approvals offline', FAILED_REQUEST, async ({ page, openPortal }) => {
  await openPortal('/job-approvals');
  await saveOfflineScreenshot(page, 'job-approvals');

  await getButton(page, 'Approve').click();
  await expect(page.getByText('was not approved')).toBeVisible();
  await saveScreenshot(page, 'portal/job-approve-failed');
});

test('portal job offline', FAILED_REQUEST, async ({ page, openPortal }) => {
  await openPortal(`/jobs/${(await findDemoJob({ status: ['Processing'] })).id}`);
  await saveOfflineScreenshot(page, 'job');
});

test('portal filter history offline', FAILED_REQUEST, async ({ page, openPortal }) => {
  await openPortal('/filters/A0014907492-21B');
  await saveOfflineScreenshot(page, 'filter-history');
});
