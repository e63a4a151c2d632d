import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { createInMemoryApi } from '@/dev/in-memory-api';
import { renderApp } from '@/dev/testing/render-app';
import { spacing } from '@/theme';

import { showToast, ToastHost } from './toast';

const CONTROL_HEIGHT = 76;

function getToastBottom() {
  const host = screen.UNSAFE_getByType(ToastHost).find((node) => typeof node.type === 'string');
  return StyleSheet.flatten(host.props.style).bottom;
}

/** Open `url`, and lay out the nearest measured view around the control that is named `name`. */
async function renderWithControl(url: string, role: string, name: string) {
  const api = createInMemoryApi();
  const { services } = await renderApp({ api, credentials: api.addUser(), url });
  fireEvent(await screen.findByRole(role, { name }), 'layout', {
    nativeEvent: { layout: { height: CONTROL_HEIGHT } },
  });
  return services;
}

test.each([
  ['footer', '/jobs/new', 'button', 'Submit'],
  ['tab bar', '/profile', 'tab', 'Profile'],
])('a toast stands above the %s', async (_, url, role, name) => {
  await renderWithControl(url, role, name);

  expect(getToastBottom()).toBe(CONTROL_HEIGHT + spacing.md);
});

test('the tab bar under a covering screen does not raise a toast', async () => {
  await renderWithControl('/profile', 'tab', 'Profile');

  act(() => router.push('/language'));

  expect(getToastBottom()).toBe(spacing.md);
});

test('a toast comes with a haptic', async () => {
  const { services } = await renderApp({ api: createInMemoryApi() });

  act(() => showToast('Saved'));

  expect(services.haptics.notifySuccess).toHaveBeenCalledTimes(1);
});
