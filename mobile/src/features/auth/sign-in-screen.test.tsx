import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { buildMe, buildOrganisation, buildStaffMe, createInMemoryApi } from '@/dev/in-memory-api';
import { signOutFromProfile, submitSignIn } from '@/dev/testing/account-actions';
import { fillFields, findAndPressButton, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';

async function signInAs(user) {
  const api = createInMemoryApi();
  const credentials = api.addUser(user);
  const app = await renderApp({ api });
  await submitSignIn(credentials);
  return { api, ...app };
}

it('opens Jobs for an approved OEM user', async () => {
  await signInAs(buildMe());

  expect(await screen.findByRole('tab', { name: 'Jobs' })).toBeOnTheScreen();
});

it('opens Queue for staff', async () => {
  await signInAs(buildStaffMe());

  expect(await screen.findByRole('tab', { name: 'Queue' })).toBeOnTheScreen();
});

it('opens Awaiting Approval for a pending organisation', async () => {
  await signInAs(buildMe({ organisation: buildOrganisation({ status: 'Pending' }) }));

  expect(await screen.findByText('We are checking your details')).toBeOnTheScreen();
});

it('tells an admin to use the portal and stores no session', async () => {
  const { services } = await signInAs(buildMe({ role: 'admin', organisation: null }));

  expect(await screen.findByText('Use the web portal')).toBeOnTheScreen();
  expect(services.storage.items.size).toBe(0);
});

it('accepts an address with capitals and a trailing space', async () => {
  const api = createInMemoryApi();
  const { email, password } = api.addUser();
  await renderApp({ api });

  await submitSignIn({ email: `${email.toUpperCase()} `, password });

  expect(await screen.findByRole('tab', { name: 'Jobs' })).toBeOnTheScreen();
});

it('names each empty field', async () => {
  await renderApp({ api: createInMemoryApi() });

  pressButton('Sign in');

  expect(await screen.findByText('Enter your e-mail address.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
});

it('reports a wrong password', async () => {
  const api = createInMemoryApi();
  const { email } = api.addUser();
  await renderApp({ api });

  await submitSignIn({ email, password: 'wrong-password' });

  expect(await screen.findByText('The e-mail or password is not right.')).toBeOnTheScreen();
});

it('signs in on Retry after a network failure', async () => {
  const api = createInMemoryApi();
  const credentials = api.addUser();
  const { services } = await renderApp({ api });
  services.network.setOnline(false);
  await submitSignIn(credentials);
  await screen.findByText(/Could not reach Sootline/);

  services.network.setOnline(true);
  pressButton('Retry');

  expect(await screen.findByRole('tab', { name: 'Jobs' })).toBeOnTheScreen();
});

it('sends one request when the return key is pressed twice', async () => {
  const api = createInMemoryApi();
  const { email, password } = api.addUser();
  await renderApp({ api });
  fillFields({ 'E-mail': email, Password: password });

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');

  await screen.findByRole('tab', { name: 'Jobs' });
  expect(api.listRequests('POST /auth/login')).toHaveLength(1);
});

it('fills in the address after an expired session', async () => {
  const api = createInMemoryApi();
  const credentials = api.addUser();
  const { restartApp } = await renderApp({ api, credentials });
  api.usersByToken.clear();

  await restartApp();

  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue(credentials.email);
});

it('leaves the address empty after a sign-out, for the next person', async () => {
  await signInAs(buildMe());

  await signOutFromProfile();

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('');
});

describe('with a temporary password', () => {
  async function submitNewPassword(api, newPassword) {
    api.stubError('POST /auth/login', 403, 'password_change_required');
    await renderApp({ api });
    await submitSignIn({ email: 'new.staff@example.com', password: 'temporary' });
    fireEvent.changeText(await screen.findByLabelText('New password'), newPassword);
    pressButton('Save and sign in');
  }

  it('sends the temporary password with the new one', async () => {
    const api = createInMemoryApi();
    api.stubError('POST /auth/set-password', 429, 'throttled');

    await submitNewPassword(api, 'a new password');

    await waitFor(() => expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen());
    expect(api.listRequests('POST /auth/set-password')[0].body).toEqual({
      email: 'new.staff@example.com',
      temporary_password: 'temporary',
      new_password: 'a new password',
    });
  });

  it("shows the server's refusal under the new password", async () => {
    const api = createInMemoryApi();
    api.stubError('POST /auth/set-password', 400, 'password_too_common', 'new_password');

    await submitNewPassword(api, 'password123');

    expect(await screen.findByHintText(/too easy to guess/)).toHaveDisplayValue('password123');
  });

  it('clears the new password when the sheet opens again', async () => {
    await submitNewPassword(createInMemoryApi(), 'short');
    pressButton('Close');

    await findAndPressButton('Sign in');

    expect(await screen.findByLabelText('New password')).toHaveDisplayValue('');
  });
});

it('closes the keyboard, which would cover the refusal', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await renderApp({ api: createInMemoryApi() });

  await submitSignIn({ email: 'asha@example.com', password: 'wrong password' });
  await screen.findByText('The e-mail or password is not right.');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
