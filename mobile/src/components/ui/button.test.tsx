import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './button';

test('a press calls onPress without arguments', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress.mock.calls).toEqual([[]]);
});

test.each(['isBusy', 'isDisabled'])('a button with %s ignores presses', async (propName) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});
