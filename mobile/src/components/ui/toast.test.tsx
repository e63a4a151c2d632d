import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createInMemoryApi } from '@/dev/in-memory-api';
import { renderApp } from '@/dev/testing/render-app';

import { showToast, ToastHost } from './toast';

function getToastTop() {
  const host = screen.UNSAFE_getByType(ToastHost).find((node) => typeof node.type === 'string');
  return StyleSheet.flatten(host.props.style).top;
}

it('starts below the offline banner', async () => {
  const { services } = await renderApp({ api: createInMemoryApi() });
  act(() => showToast('Saved'));
  const onlineTop = getToastTop();

  act(() => services.network.setOnline(false));
  fireEvent(screen.getByRole('status'), 'layout', { nativeEvent: { layout: { height: 36 } } });

  expect(getToastTop()).toBe(onlineTop + 36);
});
