import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Overlay } from './overlay';
import { Text } from './text';

function renderOverlay({ isOpen = true, onClose = jest.fn() } = {}) {
  render(
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <Overlay isOpen={isOpen} onClose={onClose} position="center" panelStyle={{}}>
        <Text>Delete your account?</Text>
      </Overlay>
    </SafeAreaInsetsContext>,
  );
}

const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
beforeEach(() => dismissKeyboard.mockClear());

it('dismisses the keyboard when it opens', () => {
  renderOverlay();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('leaves the keyboard open while it is closed', () => {
  renderOverlay({ isOpen: false });

  expect(dismissKeyboard).not.toHaveBeenCalled();
});

it('has no native transition that would block the next modal on iOS', () => {
  renderOverlay();

  expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe('none');
});

it.each(['requestClose', 'accessibilityEscape'])('closes on %s', (eventName) => {
  const onClose = jest.fn();
  renderOverlay({ onClose });

  fireEvent(screen.getByText('Delete your account?'), eventName);

  expect(onClose).toHaveBeenCalledTimes(1);
});
