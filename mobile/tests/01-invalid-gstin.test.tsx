import { listOrganisations } from '@sootline/api-client';
import { createUniqueEmail, getDemoAccount } from '@sootline/test-support';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { pressButton } from '@/dev/testing/interactions';
import { fillRegistration } from '@/dev/testing/registration';
import { renderApp } from '@/dev/testing/render-app';

test('acceptance check 1: an invalid GSTIN shows an inline format error and creates no account', async () => {
  const companyName = `Company ${randomUUID()}`;
  await renderApp();
  pressButton('Register your company');
  await screen.findByLabelText('GSTIN');

  fillRegistration({ 'Company name': companyName, GSTIN: '12ABC', 'E-mail': createUniqueEmail() });
  pressButton('Register');

  expect(await screen.findByText('A GSTIN has 15 characters. You have typed 5.')).toBeOnTheScreen();
  const admin = await getDemoAccount('admin');
  expect((await listOrganisations(admin.client, { search: companyName })).results).toEqual([]);
});
