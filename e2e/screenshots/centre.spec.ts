import { updateCentre } from '@sootline/api-client';
import { createEmployeeAccount, createStaffedCentre, getDemoAccount } from '@sootline/test-support';

import { pressButton } from '../support/app';
import { test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { captureLoadingState, captureWhenShown } from './capture';

test("a centre's figures", async ({ openApp }) => {
  const page = await openApp({ account: await getDemoAccount('centre_manager'), path: '/profile' });
  await captureWhenShown(page, 'Intake and figures', 'profile-manager', 950);

  await pressButton(page, /Intake and figures/);
  await page.getByRole('tab', { name: '12 months' }).click();
  await captureWhenShown(page, 'Average time in each stage', 'centre', 1300);

  await failRequests(page, /\/api\/analytics/);
  await page.getByRole('tab', { name: 'All time' }).click();
  await captureWhenShown(page, 'This did not load', 'centre-failed');

  await page.getByRole('tab', { name: '12 months' }).click();
  await captureWhenShown(page, 'may be out of date', 'centre-refresh-failed');
});

test('a new centre that pauses intake', async ({ openApp }) => {
  const { centre } = await createStaffedCentre();
  const account = await createEmployeeAccount({ role: 'centre_manager', centre_id: centre.id });
  const page = await openApp({ account, path: '/centre' });
  await page.getByRole('switch').click();
  await captureWhenShown(page, 'Nobody can choose', 'centre-paused-empty');

  await stallRequests(page, /\/api\/analytics/);
  await page.getByRole('tab', { name: 'All time' }).click();
  await captureLoadingState(page, 'centre-loading');

  await goOffline(page);
  await captureWhenShown(page, 'not on your phone', 'centre-offline');
});

test('a deactivated centre', async ({ openApp }) => {
  const admin = await getDemoAccount('admin');
  const { centre } = await createStaffedCentre();
  const account = await createEmployeeAccount({ role: 'centre_manager', centre_id: centre.id });
  await updateCentre(admin.client, centre.id, { is_active: false });
  const page = await openApp({ account, path: '/centre' });
  await captureWhenShown(page, 'No job was delivered', 'centre-deactivated');
});
