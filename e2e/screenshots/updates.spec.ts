import type { Page } from '@playwright/test';
import { createComment } from '@sootline/api-client';
import { createApprovedOem, createJobScenario, getDemoAccount } from '@sootline/test-support';
import { randomUUID } from 'node:crypto';

import { pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { saveScreenshot } from '../support/screenshots';
import { captureLoadingState, captureWhenShown } from './capture';
import { LONG_VEHICLE } from './long-vehicle';

const LIST_URL = /\/api\/notifications(\?|$)/;
const PREFERENCES_URL = '**/api/notification-preferences';

function denyPush(page: Page) {
  return page.addInitScript(() => localStorage.setItem('isPushDenied', 'true'));
}

test('Updates', async ({ openApp }) => {
  const { oem, job, technician } = await createJobScenario('Processing');
  await createJobScenario('Rejected', {
    oem,
    submission: { vehicle_registration: 'KA 51 AF 7710' },
  });
  const text = 'The clamp on the second filter is rusted through. Shall we fit a new one?';
  await createComment(technician.client, job.id, { id: randomUUID(), text });

  const page = await openApp({ account: oem, path: '/updates' });
  await captureWhenShown(page, text, 'updates');

  await pressButton(page, 'Mark all as read');
  await expect(page.getByText('Nothing unread')).toBeVisible();
  await expect(page.getByText('All marked as read')).toBeHidden();
  await goOffline(page);
  await saveScreenshot(page, 'app/updates-read-offline');
});

test("a technician's Updates, with long text", async ({ openApp }) => {
  const { oem, job, technician } = await createJobScenario('Disputed', {
    submission: LONG_VEHICLE,
  });
  const text = 'The warning lamp came back on the first shift, and the machine lost power. '.repeat(
    4,
  );
  await createComment(oem.client, job.id, { id: randomUUID(), text });

  const page = await openApp({ account: technician, path: '/updates' });
  await captureWhenShown(page, 'wrote a comment', 'updates-staff-long-text');

  await page.goto('/profile/notifications');
  await captureWhenShown(page, 'Notify me about', 'notification-settings-staff');
});

test('Updates on first use, with the permission denied', async ({ openApp }) => {
  const { technician } = await createJobScenario('Submitted');
  const page = await openApp({ account: technician, path: '/updates', prepare: denyPush });
  await captureWhenShown(page, 'No updates yet', 'updates-empty-denied');
});

test('Updates while loading and after a failure', async ({ openApp }) => {
  const page = await openApp({
    account: await createApprovedOem(),
    path: '/updates',
    prepare: (page) => stallRequests(page, LIST_URL),
  });
  await captureLoadingState(page, 'updates-loading');

  await failRequests(page, LIST_URL);
  await page.reload();
  await captureWhenShown(page, 'Updates did not load', 'updates-failed');

  await goOffline(page);
  await saveScreenshot(page, 'app/updates-offline-not-saved');
});

test('Notification settings', async ({ openApp }) => {
  const page = await openApp({
    account: await createApprovedOem(),
    path: '/profile/notifications',
    prepare: (page) => failRequests(page, PREFERENCES_URL),
  });
  await captureWhenShown(page, 'This did not load', 'notification-settings-failed');

  await page.unroute(PREFERENCES_URL);
  await pressButton(page, 'Retry');
  await page.getByRole('switch', { name: 'Job progress' }).click();
  await saveScreenshot(page, 'app/notification-settings');

  await denyPush(page);
  await page.reload();
  await expect(page.getByText('Notify me about')).toBeVisible();
  await goOffline(page);
  await saveScreenshot(page, 'app/notification-settings-denied-offline');
});

test('A screen that throws', async ({ openApp }) => {
  const jobId = randomUUID();
  const page = await openApp({
    account: await getDemoAccount('oem'),
    path: `/jobs/${jobId}`,
    prepare: (page) => page.route(`**/api/jobs/${jobId}`, (route) => route.fulfill({ json: {} })),
  });
  await captureWhenShown(page, 'Something went wrong', 'error-screen');
});
