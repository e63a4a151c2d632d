import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { createInMemoryApi } from '@/dev/in-memory-api';
import { fillFields, pressButton } from '@/dev/testing/interactions';
import { fillRegistration } from '@/dev/testing/registration';
import { renderApp } from '@/dev/testing/render-app';

const AWAITING_APPROVAL = 'We are checking your details';

async function openRegister(api = createInMemoryApi()) {
  return { api, ...(await renderApp({ api, url: '/register' })) };
}

it('sends cleaned values', async () => {
  const { api } = await openRegister();

  fillRegistration({
    'Company name': ' Deccan Motors ',
    GSTIN: '27 aapfu-0939f 1zv',
    Phone: '098765-43210',
    'E-mail': 'Meera@DeccanMotors.example ',
  });
  pressButton('Register');

  await screen.findByText(AWAITING_APPROVAL);
  expect(api.listRequests('POST /auth/register')[0].body).toMatchObject({
    company_name: 'Deccan Motors',
    gstin: '27AAPFU0939F1ZV',
    state_code: '27',
    phone: '+919876543210',
    email: 'meera@deccanmotors.example',
  });
});

it('selects the state from the first two digits of the GSTIN', async () => {
  await openRegister();

  fillFields({ GSTIN: '29' });

  expect(await screen.findByText('Karnataka (29)')).toBeOnTheScreen();
});

it('refuses a state that differs from the GSTIN', async () => {
  await openRegister();
  fillRegistration();

  fireEvent.press(screen.getByRole('combobox', { name: 'State' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Goa (30)' }));
  pressButton('Register');

  expect(await screen.findByText(/belong to another state/)).toBeOnTheScreen();
});

it('warns about a wrong check character and still registers', async () => {
  await openRegister();

  fillRegistration({ GSTIN: '27AAPFU0939F1ZW' });
  expect(await screen.findByText('This GSTIN may have a typo')).toBeOnTheScreen();
  pressButton('Register');

  expect(await screen.findByText(AWAITING_APPROVAL)).toBeOnTheScreen();
});

it('shows an error under each empty field', async () => {
  await openRegister();

  pressButton('Register');

  expect(await screen.findAllByText(/^(Enter|Choose|Use) .*\.$/)).toHaveLength(8);
});

it.each([
  ['email', 'email_taken', 'E-mail', /already exists/],
  ['gstin', 'gstin_taken', 'GSTIN', /Ask a colleague/],
])("shows the server's refusal of %s under its field", async (attr, code, label, message) => {
  const { api } = await openRegister();
  api.stubError('POST /auth/register', 400, code, attr);

  fillRegistration();
  pressButton('Register');

  expect(await screen.findByHintText(message)).toBe(screen.getByLabelText(label));
});

it('keeps the form after a network failure and registers on Retry', async () => {
  const { services } = await openRegister();
  fillRegistration();
  services.network.setOnline(false);
  pressButton('Register');
  await screen.findByText(/Could not reach Sootline/);

  services.network.setOnline(true);
  pressButton('Retry');

  expect(await screen.findByText(AWAITING_APPROVAL)).toBeOnTheScreen();
});

it('signs in on Retry when the server registered the account but its response was lost', async () => {
  const api = createInMemoryApi();
  async function dropRegistrationResponse(config) {
    const response = await api.adapter(config);
    if (config.url !== '/auth/register') return response;
    throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);
  }
  await openRegister({ ...api, adapter: dropRegistrationResponse });
  fillRegistration();
  pressButton('Register');

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(AWAITING_APPROVAL)).toBeOnTheScreen();
  expect(api.listRequests('POST /auth/register')).toHaveLength(1);
});

it('asks before Back discards typed text', async () => {
  await renderApp({ api: createInMemoryApi() });
  pressButton('Register your company');
  fireEvent.changeText(await screen.findByLabelText('Company name'), 'Deccan');

  pressButton('Back');
  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
