import { createEmployee } from '@sootline/api-client';
import { createEmployeeAccount, createUniqueEmail, getDemoAccount } from '@sootline/test-support';

import {
  expect,
  EXPECTED_CRASH,
  FAILED_REQUEST,
  getButton,
  submitSignIn,
  test,
} from '../portal/fixtures';
import { blockLiveUpdates } from '../portal/network';
import { failRequests } from '../support/network';
import { saveScreenshot } from '../support/screenshots';

test('portal sign-in and first password', FAILED_REQUEST, async ({ page }) => {
  const admin = await getDemoAccount('admin');
  const body = { name: 'Nisha Rao', email: createUniqueEmail(), role: 'admin' } as const;
  const { email, temporary_password } = await createEmployee(admin.client, body);
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await saveScreenshot(page, 'portal/sign-in');

  await submitSignIn(page, { email, password: 'incorrect' });
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot(page, 'portal/sign-in-refused');

  await submitSignIn(page, { email, password: temporary_password });
  await page.getByLabel('New password').fill('password');
  await page.getByLabel('Type it again').fill('password');
  await getButton(page, 'Save and sign in').click();
  await expect(page.getByText('too easy to guess')).toBeVisible();
  await saveScreenshot(page, 'portal/first-password');
});

test('portal expired session', FAILED_REQUEST, async ({ page, openPortal }) => {
  const admin = await getDemoAccount('admin');
  await openPortal('/', { ...admin, tokens: { access: 'expired', refresh: 'expired' } });
  await expect(page.getByText('You have been signed out.')).toBeVisible();
  await saveScreenshot(page, 'portal/sign-in-expired');
});

test('portal for a technician', async ({ page, openPortal }) => {
  await openPortal('/', await getDemoAccount('technician'));
  await expect(getButton(page, 'Use another account')).toBeVisible();
  await saveScreenshot(page, 'portal/not-admin');
});

test(
  'portal unknown address and unreachable server',
  FAILED_REQUEST,
  async ({ page, openPortal }) => {
    await openPortal('/unknown');
    await expect(page.getByText('There is nothing at this address')).toBeVisible();
    await saveScreenshot(page, 'portal/not-found');

    await failRequests(page, '**/api/me');
    await page.reload();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await saveScreenshot(page, 'portal/unreachable');
  },
);

test('portal password reset and change', FAILED_REQUEST, async ({ page, openPortal }) => {
  await page.goto('/');
  await page.getByLabel('E-mail').fill(createUniqueEmail());
  await getButton(page, 'Forgot your password?').click();
  await saveScreenshot(page, 'portal/password-reset');

  await getButton(page, 'Send code').click();
  await page.getByLabel('Code').fill('123456');
  await page.getByLabel('New password').fill('a long passphrase');
  await page.getByLabel('Type it again').fill('a long passphrase');
  await getButton(page, 'Save and sign in').click();
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await saveScreenshot(page, 'portal/password-reset-code');

  await blockLiveUpdates(page);
  await openPortal('/change-password');
  await getButton(page, 'Change password').click();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await saveScreenshot(page, 'portal/password-change-reconnecting');
});

test('portal pages that fail to load', EXPECTED_CRASH, async ({ page, openPortal }) => {
  await failRequests(page, /(roles|sign-in)-page/);
  await openPortal('/roles', await createEmployeeAccount({ role: 'admin' }));
  await expect(page.getByText('This page did not load')).toBeVisible();
  await saveScreenshot(page, 'portal/page-not-loaded');

  await getButton(page, 'Sign out').click();
  await expect(
    page.getByRole('heading', { name: 'This page did not load', level: 1 }),
  ).toBeVisible();
  await saveScreenshot(page, 'portal/crash');
});
