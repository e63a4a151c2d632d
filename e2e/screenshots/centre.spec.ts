import { createEmployeeAccount, createStaffedCentre, getDemoAccount } from '@sootline/test-support';

import { pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { saveScreenshot } from '../support/screenshots';
import { captureWhenShown } from './capture';

test("a centre's figures", async ({ openApp }) => {
  const page = await openApp({ account: await getDemoAccount('centre_manager'), path: '/profile' });
  await captureWhenShown(page, 'Intake and figures', 'profile-manager');

  await pressButton(page, /Intake and figures/);
  await page.getByRole('tab', { name: '12 months' }).click();
  await captureWhenShown(page, 'Average time in each stage', 'centre', 1500);

  await failRequests(page, /\/api\/analytics/);
  await page.getByRole('tab', { name: 'All time' }).click();
  await captureWhenShown(page, 'This did not load', 'centre-failed');
});

test('a new centre that pauses intake, at 320 pt', async ({ openApp }) => {
  const { centre } = await createStaffedCentre();
  const account = await createEmployeeAccount({ role: 'centre_manager', centre_id: centre.id });
  const page = await openApp({ account, path: '/centre', width: 320 });
  await page.getByRole('switch').click();
  await captureWhenShown(page, 'Nobody can choose', 'centre-paused-empty-narrow', 950);

  await stallRequests(page, /\/api\/analytics/);
  await page.getByRole('tab', { name: 'All time' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await saveScreenshot(page, 'app/centre-loading');
});
