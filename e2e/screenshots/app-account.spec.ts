import {
  createEmployee,
  rejectOrganisation,
  revokeOrganisationApproval,
  updateEmployee,
  updateOrganisation,
} from '@sootline/api-client';
import {
  createApprovedOem,
  createColleague,
  createPendingOem,
  createStaffedCentre,
  createSubmittedJob,
  createUniqueEmail,
  createUniqueGstin,
  getDemoAccount,
} from '@sootline/test-support';

import { fillFields, pressButton } from '../support/app';
import { test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { saveScreenshot } from '../support/screenshots';
import { captureWhenShown } from './capture';

test('Sign-in', async ({ openApp }) => {
  const admin = await getDemoAccount('admin');
  const page = await openApp();
  await captureWhenShown(page, 'Every filter', 'sign-in');

  await pressButton(page, 'Sign in');
  await captureWhenShown(page, 'Enter your password.', 'sign-in-invalid');

  await fillFields(page, { 'E-mail': createUniqueEmail(), Password: 'wrong password' });
  await pressButton(page, 'Sign in');
  await captureWhenShown(page, 'is not right', 'sign-in-refused');

  await fillFields(page, { 'E-mail': admin.user.email, Password: admin.credentials.password });
  await pressButton(page, 'Sign in');
  await captureWhenShown(page, 'Use the web portal', 'sign-in-admin');

  await stallRequests(page, '**/api/auth/login');
  await pressButton(page, 'Sign in');
  await saveScreenshot(page, 'app/sign-in-busy');
});

test('Sign-in after an expired session', async ({ openApp }) => {
  const oem = await getDemoAccount('oem');
  const account = { ...oem, tokens: { access: 'expired', refresh: 'expired' } };
  const page = await openApp({ account });
  await captureWhenShown(page, 'You have been signed out', 'sign-in-expired');

  await goOffline(page);
  await captureWhenShown(page, 'You are offline', 'sign-in-offline');
});

test('Sign-in of deactivated staff', async ({ openApp }) => {
  const admin = await getDemoAccount('admin');
  const { credentials, user } = (await createStaffedCentre()).technician;
  await updateEmployee(admin.client, user.id, { is_active: false });
  const page = await openApp();
  await fillFields(page, { 'E-mail': credentials.email, Password: credentials.password });
  await pressButton(page, 'Sign in');
  await captureWhenShown(page, 'has been deactivated', 'sign-in-deactivated');
});

test('first sign-in of new staff', async ({ openApp }) => {
  const admin = await getDemoAccount('admin');
  const { user } = await getDemoAccount('technician');
  const { email, temporary_password } = await createEmployee(admin.client, {
    name: 'Anil Shinde',
    email: createUniqueEmail(),
    phone: '9876501234',
    role: 'technician',
    centre_id: user.centre!.id,
  });
  const page = await openApp();
  await fillFields(page, { 'E-mail': email, Password: temporary_password });
  await pressButton(page, 'Sign in');
  await captureWhenShown(page, 'Choose your password', 'first-password');

  await fillFields(page, { 'New password': 'password123' });
  await pressButton(page, 'Save and sign in');
  await captureWhenShown(page, 'too easy to guess', 'first-password-refused');
});

test('Register', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Register your company');
  await captureWhenShown(page, 'Billing address', 'register', 1200);

  await fillFields(page, {
    'Company name': 'Deccan Motors Pvt Ltd',
    GSTIN: '12ABC',
    'Billing address': 'Plot 14, MIDC Chakan, Pune',
    'Your name': 'Meera Kulkarni',
    Phone: '98765 43210',
    'E-mail': createUniqueEmail(),
    Password: 'soot and ash 42',
  });
  await pressButton(page, 'Register');
  await captureWhenShown(page, 'You have typed 5.', 'register-invalid-gstin');

  await fillFields(page, { GSTIN: (await getDemoAccount('oem')).user.organisation!.gstin });
  await pressButton(page, 'Register');
  await captureWhenShown(page, 'already registered', 'register-gstin-taken');

  await fillFields(page, { GSTIN: '27AAPFU0939F1ZW' });
  await captureWhenShown(page, 'may have a typo', 'register-checksum-warning');

  await page.getByRole('combobox', { name: 'State' }).click();
  await captureWhenShown(page, 'Andhra Pradesh', 'register-states');
  await page.getByRole('searchbox').fill('Bombay');
  await captureWhenShown(page, 'Nothing matches', 'register-states-no-match');
  await pressButton(page, 'Clear search');
  await page.getByRole('radio', { name: 'Maharashtra (27)' }).click();

  await failRequests(page, '**/api/auth/register');
  await pressButton(page, 'Register');
  await captureWhenShown(page, 'Could not reach', 'register-failed');

  await pressButton(page, 'Back');
  await captureWhenShown(page, 'Discard your changes?', 'register-discard');
});

test('Awaiting Approval', async ({ openApp }) => {
  const admin = await getDemoAccount('admin');
  const account = await createPendingOem();
  const page = await openApp({ account });
  await captureWhenShown(page, 'We are checking', 'awaiting-approval');

  await failRequests(page, '**/api/me');
  await pressButton(page, 'Check again');
  await captureWhenShown(page, 'Could not reach', 'awaiting-approval-failed');

  await page.unrouteAll();
  await rejectOrganisation(admin.client, account.organisation.id, {
    reason: 'This GSTIN is registered to another company name. Please check your certificate.',
  });
  await captureWhenShown(page, 'were not approved', 'awaiting-approval-rejected');

  await pressButton(page, 'Edit and resubmit');
  await captureWhenShown(page, 'Save and resubmit', 'company-details-rejected');
});

test('Awaiting Approval with existing jobs and notifications denied', async ({ openApp }) => {
  const account = await createApprovedOem({
    company_name: 'Shree Siddhivinayak Earthmovers and Infrastructure Private Limited',
  });
  await createSubmittedJob(account);
  await updateOrganisation(account.client, account.organisation.id, { gstin: createUniqueGstin() });
  const page = await openApp({
    account,
    prepare: (page) => page.addInitScript(() => localStorage.setItem('isPushDenied', 'true')),
  });
  await captureWhenShown(page, 'Your jobs', 'awaiting-approval-with-jobs', 1000);

  await goOffline(page);
  await captureWhenShown(page, 'You are offline', 'awaiting-approval-offline');
});

test('Awaiting Approval for a colleague after a revocation', async ({ openApp }) => {
  const admin = await getDemoAccount('admin');
  const owner = await createApprovedOem();
  const account = await createColleague(owner);
  await revokeOrganisationApproval(admin.client, owner.organisation.id, {
    reason: 'The GST portal shows this registration as cancelled.',
  });
  const page = await openApp({ account });
  await captureWhenShown(page, 'Ask the account owner', 'awaiting-approval-rejected-colleague');
});

test('Profile of an owner', async ({ openApp }) => {
  const page = await openApp({ account: await getDemoAccount('oem'), path: '/profile' });
  await captureWhenShown(page, 'Account owner', 'profile-owner', 1150);

  await pressButton(page, 'Sign out');
  await captureWhenShown(page, 'Sign out of Sootline?', 'sign-out');
  await pressButton(page, 'Cancel');

  await pressButton(page, /Edit contact details/);
  await captureWhenShown(page, 'Your name', 'contact-details');
  await fillFields(page, { 'Your name': '', Phone: '98220' });
  await pressButton(page, 'Save');
  await captureWhenShown(page, 'Enter 10 digits', 'contact-details-invalid');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await pressButton(page, /Edit company details/);
  await captureWhenShown(page, 'Company name', 'company-details');
  await fillFields(page, { GSTIN: createUniqueGstin() });
  await pressButton(page, 'Save');
  await captureWhenShown(page, 'Change the GSTIN?', 'company-details-gstin-warning');
});

test('sign-out with unsent work', async ({ openApp }) => {
  const page = await openApp({ account: await getDemoAccount('oem'), path: '/jobs/new' });
  await fillFields(page, { Registration: 'MH 12 AB 1234' });
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Sign out');
  await captureWhenShown(page, 'has not been sent', 'sign-out-unsent');
});

test('Profile of a technician', async ({ openApp }) => {
  const page = await openApp({ account: await getDemoAccount('technician'), path: '/profile' });
  await captureWhenShown(page, 'Your centre', 'profile-staff');

  await goOffline(page);
  await captureWhenShown(page, 'You are offline', 'profile-offline');

  await pressButton(page, /Edit contact details/);
  await pressButton(page, 'Save');
  await captureWhenShown(page, 'Could not reach', 'contact-details-offline');
});
