import { approveOrganisation, listOrganisations } from '@sootline/api-client';
import { createUniqueEmail, createUniqueGstin, getDemoAccount } from '@sootline/test-support';
import { screen } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/interactions';
import { fillRegistration } from '@/dev/testing/registration';
import { renderApp } from '@/dev/testing/render-app';

test('acceptance check 2: a registration awaits approval, then the app reopens on an empty Jobs list', async () => {
  const gstin = createUniqueGstin();
  const { restartApp } = await renderApp({ url: '/register' });

  fillRegistration({ GSTIN: gstin, 'E-mail': createUniqueEmail() });
  pressButton('Register');
  expect(await screen.findByText('We are checking your details')).toBeOnTheScreen();

  const admin = await getDemoAccount('admin');
  const [organisation] = (await listOrganisations(admin.client, { search: gstin })).results;
  await approveOrganisation(admin.client, organisation.id, { gstin });
  await restartApp();

  expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New Job' })).toBeOnTheScreen();
});
