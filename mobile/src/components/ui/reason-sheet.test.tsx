import { render, screen, userEvent, waitFor } from '@testing-library/react-native';

import '@/localization';

import { ReasonSheet } from './reason-sheet';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const props = {
  isOpen: true,
  title: 'Reject this job',
  fieldLabel: 'Reason',
  submitLabel: 'Reject',
  onClose: jest.fn(),
};

async function submitText(text: string, { isOptional = false } = {}) {
  const onSubmit = jest.fn();
  render(<ReasonSheet {...props} isOptional={isOptional} onSubmit={onSubmit} />);
  await userEvent.paste(screen.getByLabelText('Reason'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Reject' }));
  return onSubmit;
}

test('submits the trimmed text', async () => {
  expect(await submitText(' Bench is down\n')).toHaveBeenCalledWith('Bench is down');
});

test('submits an optional note that is empty', async () => {
  expect(await submitText('', { isOptional: true })).toHaveBeenCalledWith('');
});

test.each([
  ['blank', '  ', 'Write a short reason.'],
  ['too long', 'a'.repeat(2001), 'Use at most 2,000 characters.'],
])('refuses a reason that is %s', async (_, text, expectedMessage) => {
  const onSubmit = await submitText(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(onSubmit).not.toHaveBeenCalled();
});

test('keeps the text when the sheet is closed and reopened', async () => {
  const onSubmit = await submitText('Bench is down');

  screen.rerender(<ReasonSheet {...props} isOpen={false} onSubmit={onSubmit} />);
  await waitFor(() =>
    expect(screen.queryByText('Reason', { includeHiddenElements: true })).toBeNull(),
  );
  screen.rerender(<ReasonSheet {...props} onSubmit={onSubmit} />);

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Bench is down');
});
