import { GST_STATES } from '@sootline/api-client';
import { render, screen, userEvent } from '@testing-library/react-native';

import '@/localization';

import { SelectField } from './select-field';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

async function openStateField() {
  const onChange = jest.fn();
  const options = GST_STATES.map(({ code, name }) => ({ value: code, label: name }));
  render(<SelectField label="State" value={null} options={options} onChange={onChange} />);
  await userEvent.press(screen.getByRole('combobox', { name: 'State' }));
  return onChange;
}

test('selecting an option reports its value', async () => {
  const onChange = await openStateField();

  await userEvent.press(screen.getByRole('radio', { name: 'Maharashtra' }));

  expect(onChange).toHaveBeenCalledWith('27');
});

test('the search ignores case and outer spaces', async () => {
  await openStateField();

  await userEvent.paste(screen.getByRole('searchbox'), ' TAMIL ');

  expect(screen.getByRole('radio')).toHaveTextContent('Tamil Nadu');
});

test('a search without a match says so', async () => {
  await openStateField();

  await userEvent.paste(screen.getByRole('searchbox'), 'Texas');

  expect(screen.getByText('Nothing matches “Texas”.')).toBeOnTheScreen();
});
