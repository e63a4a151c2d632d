import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createInMemoryApi } from '@/dev/in-memory-api';
import { fillFields, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';

const EMAIL = 'asha@example.com';

async function openCodeStep() {
  const api = createInMemoryApi();
  await renderApp({ api });
  fillFields({ 'E-mail': EMAIL });
  pressButton('Forgot password?');
  await screen.findByRole('button', { name: 'Send code' });
  pressButton('I already have a code');
  await screen.findByLabelText('Code');
  return api;
}

it('takes the address from Sign-in', async () => {
  await openCodeStep();

  expect(screen.getByText(new RegExp(`^If ${EMAIL} has an account`))).toBeOnTheScreen();
});

it('requests no new code for a user who has one', async () => {
  const api = await openCodeStep();

  expect(api.listRequests('POST /auth/request-password-reset')).toEqual([]);
});

it('returns to the address on system Back', async () => {
  await openCodeStep();

  act(() => router.back());

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

it('asks for the address when a link to the code step has none', async () => {
  await renderApp({ api: createInMemoryApi(), url: '/reset-password' });

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

it('spends no attempt on an incomplete code', async () => {
  const api = await openCodeStep();

  fillFields({ Code: '123 45', 'New password': 'soot and ash 42' });
  pressButton('Save and sign in');

  expect(await screen.findByText('Enter the 6 digits from the e-mail.')).toBeOnTheScreen();
  expect(api.listRequests('POST /auth/reset-password')).toEqual([]);
});

it('keeps the new password when the code is refused', async () => {
  const api = await openCodeStep();
  api.stubError('POST /auth/reset-password', 400, 'invalid_code', 'code');

  fillFields({ Code: '123456', 'New password': 'soot and ash 42' });
  pressButton('Save and sign in');

  expect(await screen.findByText(/^This code is wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('soot and ash 42');
});
