import { createEmployee, getMe, updateEmployee } from '@sootline/api-client';
import {
  createEmployeeAccount,
  createUniqueEmail,
  getDemoAccount,
  readMailedCode,
  signIn,
} from '@sootline/test-support';
import { randomUUID } from 'node:crypto';

import { expect, FAILED_REQUEST, getButton, submitSignIn, test } from './fixtures';

test('sign-in continues to the requested page', async ({ page }) => {
  await page.goto('/centres');

  await submitSignIn(page, (await getDemoAccount('admin')).credentials);

  await expect(page.getByRole('heading', { name: 'Centres', exact: true })).toBeVisible();
});

test(
  'a wrong password is explained and the e-mail address stays',
  FAILED_REQUEST,
  async ({ page }) => {
    const email = createUniqueEmail();
    await page.goto('/');

    await submitSignIn(page, { email, password: 'incorrect' });

    await expect(page.getByRole('alert')).toHaveText('That e-mail and password do not match.');
    await expect(page.getByLabel('E-mail')).toHaveValue(email);
  },
);

test('a technician is directed to the phone app', async ({ page }) => {
  await page.goto('/');

  await submitSignIn(page, (await getDemoAccount('technician')).credentials);

  await expect(page.getByText('This portal is for administrators')).toBeVisible();
});

test(
  'a new admin replaces the temporary password at first sign-in',
  FAILED_REQUEST,
  async ({ page }) => {
    const admin = await getDemoAccount('admin');
    const body = { name: 'Nisha Rao', email: createUniqueEmail(), role: 'admin' } as const;
    const { email, temporary_password } = await createEmployee(admin.client, body);
    const password = randomUUID();
    await page.goto('/');

    await submitSignIn(page, { email, password: temporary_password });
    await page.getByLabel('New password').fill(password);
    await page.getByLabel('Type it again').fill(password);
    await getButton(page, 'Save and sign in').click();

    await expect(page.getByRole('heading', { name: 'Job approvals' })).toBeVisible();
  },
);

test(
  'an invalid access token is renewed without signing out',
  FAILED_REQUEST,
  async ({ page, openPortal }) => {
    const admin = await getDemoAccount('admin');

    await openPortal('/', { ...admin, tokens: { ...admin.tokens, access: 'expired' } });

    await expect(page.getByRole('heading', { name: 'Job approvals' })).toBeVisible();
  },
);

test('sign-out revokes the session on the server', FAILED_REQUEST, async ({ page, openPortal }) => {
  const account = await createEmployeeAccount({ role: 'admin' });
  await openPortal('/', account);

  await getButton(page, 'Sign out').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(() => expect(getMe(account.client)).rejects.toMatchObject({ status: 401 })).toPass();
});

test('sign-out applies to other tabs', FAILED_REQUEST, async ({ page, context, openPortal }) => {
  await openPortal('/', await createEmployeeAccount({ role: 'admin' }));
  const otherPage = await context.newPage();
  await otherPage.goto('/');

  await getButton(otherPage, 'Sign out').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a deactivated admin returns to sign-in', FAILED_REQUEST, async ({ page, openPortal }) => {
  const account = await createEmployeeAccount({ role: 'admin' });
  await openPortal('/centres', account);
  await expect(page.getByRole('table')).toHaveAttribute('aria-busy', 'false');

  await updateEmployee((await getDemoAccount('admin')).client, account.user.id, {
    is_active: false,
  });

  await expect(page.getByText('You have been signed out.')).toBeVisible();
});

test('a changed password keeps this session', FAILED_REQUEST, async ({ page, openPortal }) => {
  const account = await createEmployeeAccount({ role: 'admin' });
  const password = randomUUID();
  await openPortal('/change-password', account);

  await page.getByLabel('Current password').fill(account.credentials.password);
  await page.getByLabel('New password').fill(password);
  await page.getByLabel('Type it again').fill(password);
  await getButton(page, 'Change password').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await page.getByRole('link', { name: 'Centres' }).click();

  await expect(page.getByRole('table')).toHaveAttribute('aria-busy', 'false');
  expect((await signIn({ email: account.user.email, password })).user.id).toBe(account.user.id);
});

test('a mailed code resets the password and signs in', async ({ page }) => {
  const { email } = (await createEmployeeAccount({ role: 'admin' })).user;
  const password = randomUUID();
  await page.goto('/');

  await page.getByLabel('E-mail').fill(email);
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Send code').click();
  await page.getByLabel('Code').fill(await readMailedCode(email));
  await page.getByLabel('New password').fill(password);
  await page.getByLabel('Type it again').fill(password);
  await getButton(page, 'Save and sign in').click();

  await expect(page.getByRole('heading', { name: 'Job approvals' })).toBeVisible();
});
