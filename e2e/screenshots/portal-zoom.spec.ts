import { expect, getButton, test, waitUntilLoaded } from '../portal/fixtures';
import { findDemoJob } from '../portal/scenarios';
import { PAGE_NAMES } from '../portal/screenshots';
import { ZOOMED_VIEWPORT } from '../portal/viewports';
import { saveScreenshot } from '../support/screenshots';

test.use({ viewport: ZOOMED_VIEWPORT, deviceScaleFactor: 2 });

for (const name of PAGE_NAMES) {
  test(`portal ${name} at 200% zoom`, async ({ page, openPortal }) => {
    await openPortal(`/${name}`);
    await waitUntilLoaded(page);
    await saveScreenshot(page, `portal/${name}-zoom`);
  });
}

test('portal job approvals at 200% zoom', async ({ page, openPortal }) => {
  await openPortal('/job-approvals');
  await waitUntilLoaded(page);
  await saveScreenshot(page, 'portal/job-approvals-zoom');

  await page.getByRole('table').getByRole('button').first().click();
  await expect(getButton(page, 'Approve')).toBeVisible();
  await saveScreenshot(page, 'portal/job-review-zoom');

  await getButton(page, 'Reject').click();
  await saveScreenshot(page, 'portal/job-reject-zoom');
});

test('portal job at 200% zoom', async ({ page, openPortal }) => {
  await openPortal(`/jobs/${(await findDemoJob({ status: ['Submitted'] })).id}`);
  await waitUntilLoaded(page);
  await saveScreenshot(page, 'portal/job-zoom');
});
