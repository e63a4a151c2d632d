import { createEmployee, getMe, rejectOrganisation } from '@sootline/api-client';
import {
  createPendingOem,
  createStaffedCentre,
  createUniqueEmail,
  createUniqueGstin,
  getDemoAccount,
} from '@sootline/test-support';
import { screen } from '@testing-library/react-native';

import { enterText, fillFields, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';

test('new staff replace the temporary password and reach Queue', async () => {
  const admin = await getDemoAccount('admin');
  const { centre } = await createStaffedCentre();
  const { email, temporary_password } = await createEmployee(admin.client, {
    name: 'Anil Shinde',
    email: createUniqueEmail(),
    phone: '9876501234',
    role: 'technician',
    centre_id: centre.id,
  });
  await renderApp();

  fillFields({ 'E-mail': email, Password: temporary_password });
  pressButton('Sign in');
  await enterText('New password', 'soot and ash 42');
  pressButton('Save and sign in');

  expect(await screen.findByRole('tab', { name: 'Queue' })).toBeOnTheScreen();
});

test('a rejected owner corrects the GSTIN and resubmits', async () => {
  const admin = await getDemoAccount('admin');
  const oem = await createPendingOem();
  await rejectOrganisation(admin.client, oem.organisation.id, {
    reason: 'The GSTIN is cancelled.',
  });
  const gstin = createUniqueGstin();
  await renderApp({ credentials: oem.credentials });

  pressButton('Edit and resubmit');
  await enterText('GSTIN', gstin);
  pressButton('Save and resubmit');

  expect(await screen.findByText('We are checking your details')).toBeOnTheScreen();
  expect((await getMe(oem.client)).organisation).toMatchObject({ gstin, status: 'Pending' });
});
