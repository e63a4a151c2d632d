import { createApprovedOem, createPendingOem, createUniqueEmail } from '@sootline/test-support';

import { fillFields, pressButton } from '../support/app';
import { test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { captureLoadingState, captureWhenShown } from './capture';

test('Forgot password', async ({ openApp }) => {
  const page = await openApp();
  await fillFields(page, { 'E-mail': createUniqueEmail() });
  await pressButton(page, 'Forgot password?');
  await captureWhenShown(page, 'we will e-mail you', 'forgot-password');

  await failRequests(page, '**/api/auth/request-password-reset');
  await pressButton(page, 'Send code');
  await captureWhenShown(page, 'Could not reach', 'forgot-password-failed');

  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await captureWhenShown(page, 'Check your e-mail', 'forgot-password-code');

  await fillFields(page, { Code: '123456', 'New password': 'soot and ash 42' });
  await pressButton(page, 'Save and sign in');
  await captureWhenShown(page, 'This code is wrong', 'forgot-password-refused');
});

test('Change password', async ({ openApp }) => {
  const page = await openApp({ account: await createPendingOem() });
  await pressButton(page, /Account settings/);
  await captureWhenShown(page, 'Change password', 'account-settings');

  await pressButton(page, /Change password/);
  await captureWhenShown(page, 'Current password', 'change-password');

  await fillFields(page, { 'Current password': 'wrong', 'New password': 'soot and ash 42' });
  await pressButton(page, 'Save');
  await captureWhenShown(page, 'not your current password', 'change-password-refused');
});

test('Delete account', async ({ openApp }) => {
  const account = await createApprovedOem();
  const page = await openApp({ account, path: '/profile/delete' });
  await captureWhenShown(page, 'What stays', 'delete-account');

  await fillFields(page, { Password: 'wrong password' });
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await captureWhenShown(page, 'not your current password', 'delete-account-refused');

  await fillFields(page, { Password: account.credentials.password });
  await pressButton(page, 'Delete my account');
  await captureWhenShown(page, 'cannot be undone', 'delete-account-confirm');

  await pressButton(page, 'Delete for good');
  await captureWhenShown(page, 'has been deleted', 'delete-account-done');
});

test('Delete account before the colleagues are known', async ({ openApp }) => {
  const usersUrl = '**/api/organisations/*/users';
  const page = await openApp({
    account: await createApprovedOem(),
    path: '/profile/delete',
    prepare: (page) => failRequests(page, usersUrl),
  });
  await captureWhenShown(page, 'This did not load', 'delete-account-failed');

  await stallRequests(page, usersUrl);
  await pressButton(page, 'Retry');
  await captureLoadingState(page, 'delete-account-loading');
});
