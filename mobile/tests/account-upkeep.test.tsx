import { createApprovedOem, readMailedCode, signIn } from '@sootline/test-support';
import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, fillFields, findAndPressButton, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';

const NEW_PASSWORD = 'soot and ash 42';

test('the session continues after a password change and a restart', async () => {
  const { credentials } = await createApprovedOem();
  const { restartApp } = await renderApp({ credentials, url: '/profile/password' });

  fillFields({ 'Current password': credentials.password, 'New password': NEW_PASSWORD });
  pressButton('Save');
  await screen.findByText('Password changed');
  await restartApp('/filters');

  expect(await screen.findByText('No filters yet')).toBeOnTheScreen();
  await expect(signIn({ ...credentials, password: NEW_PASSWORD })).resolves.toBeDefined();
});

test('a mailed code replaces a forgotten password and signs in', async () => {
  const { email } = (await createApprovedOem()).credentials;
  await renderApp({ url: '/forgot-password' });

  fillFields({ 'E-mail': ` ${email.toUpperCase()}` });
  pressButton('Send code');
  await screen.findByText('Check your e-mail');
  fillFields({ Code: await readMailedCode(email), 'New password': NEW_PASSWORD });
  pressButton('Save and sign in');

  expect(await screen.findByRole('tab', { name: 'Jobs' })).toBeOnTheScreen();
  await expect(signIn({ email, password: NEW_PASSWORD })).resolves.toBeDefined();
});

test('deletion removes the account from the server and its draft from the phone', async () => {
  const { credentials, user } = await createApprovedOem();
  const { services } = await renderApp({ credentials, url: '/jobs/new' });
  await enterText('Registration', 'MH 12 AB 1234');
  pressButton('Back');
  fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  pressButton('Delete account');
  await screen.findByText('Including 1 item that has not been sent');

  fillFields({ Password: credentials.password });
  pressButton('Delete my account');
  await findAndPressButton('Delete for good');

  await screen.findByText('Your account has been deleted');
  await expect(signIn(credentials)).rejects.toMatchObject({ code: 'invalid_credentials' });
  expect(JSON.stringify([...services.storage.items])).not.toContain(user.id);
});
