import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMe, createInMemoryApi } from '@/dev/in-memory-api';
import { createFakeServices } from '@/dev/testing/fake-services';
import { renderApp } from '@/dev/testing/render-app';

function preparePhone(languageCodes = ['en']) {
  const api = createInMemoryApi();
  const services = createFakeServices(api);
  services.getLanguageCodes.mockReturnValue(languageCodes);
  return { api, services };
}

async function selectOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
  await screen.findByRole('radio', { name, checked: true });
}

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

test.each([
  [['hi', 'en'], 'साइन इन करें'],
  [['mr', 'hi'], 'साइन इन करें'],
  [['en', 'hi'], 'Sign in'],
  [['ta'], 'Sign in'],
])('a phone set to %j starts with "%s"', async (languageCodes, expectedLabel) => {
  await renderApp(preparePhone(languageCodes));

  expect(await findButton(expectedLabel)).toBeOnTheScreen();
});

test('the selected language outlasts a restart', async () => {
  const { restartApp } = await renderApp({ ...preparePhone(), url: '/language' });
  await selectOption('हिन्दी');

  await restartApp();

  expect(await findButton('साइन इन करें')).toBeOnTheScreen();
});

test('the phone’s language can be selected again', async () => {
  const { restartApp } = await renderApp({ ...preparePhone(['hi']), url: '/language' });
  await selectOption('English');

  fireEvent.press(screen.getByRole('radio', { name: /Phone’s language/ }));
  await screen.findByRole('heading', { name: 'भाषा' });
  await restartApp();

  expect(await findButton('साइन इन करें')).toBeOnTheScreen();
});

test('a change of the phone’s language applies on return to the foreground', async () => {
  const { services } = await renderApp(preparePhone());
  act(() => focusManager.setFocused(false));
  services.getLanguageCodes.mockReturnValue(['hi']);

  act(() => focusManager.setFocused(true));

  expect(await findButton('साइन इन करें')).toBeOnTheScreen();
});

test('a failed save is reported', async () => {
  const { services } = await renderApp({ ...preparePhone(), url: '/language' });
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  fireEvent.press(await screen.findByRole('radio', { name: 'हिन्दी' }));

  expect(await screen.findByText(/The language was not saved/)).toBeOnTheScreen();
});

test('Sign-in keeps the typed e-mail through a change of language', async () => {
  await renderApp(preparePhone());
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'asha@example.com');

  fireEvent.press(await findButton('English · हिन्दी'));
  await selectOption('हिन्दी');
  fireEvent.press(await findButton('वापस'));

  expect(await screen.findByLabelText('ईमेल')).toHaveDisplayValue('asha@example.com');
});

test.each(['महारा', 'maha'])('in Hindi, a search for "%s" finds the state', async (search) => {
  await renderApp({ ...preparePhone(['hi']), url: '/register' });
  fireEvent.press(await screen.findByRole('combobox', { name: 'राज्य' }));

  fireEvent.changeText(await screen.findByLabelText('खोजें'), search);

  expect(screen.getByRole('radio')).toHaveTextContent(/महाराष्ट्र/);
});

describe('from Profile', () => {
  async function switchToHindi() {
    const { api, services } = preparePhone();
    api.stubResponse('POST /push-devices', () => ({}));
    await renderApp({ services, credentials: api.addUser(buildMe()), url: '/profile' });
    fireEvent.press(await findButton(/Language/));
    await selectOption('हिन्दी');
    fireEvent.press(await findButton('वापस'));
    return api;
  }

  test('going back shows Profile in the new language', async () => {
    await switchToHindi();

    expect(await screen.findByRole('heading', { name: 'प्रोफ़ाइल' })).toBeOnTheScreen();
  });

  test('the push device is registered again with the new language', async () => {
    const api = await switchToHindi();

    await waitFor(() =>
      expect(api.listRequests('POST /push-devices').at(-1)?.body).toMatchObject({ language: 'hi' }),
    );
  });
});
