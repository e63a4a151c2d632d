import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { TextInput } from 'react-native';

import '@/localization';

import { Button } from './button';
import { FormTextField } from './form-fields';

function SignInForm() {
  const form = useForm({
    defaultValues: { email: '', password: '' },
    resolver: () => ({
      values: {},
      errors: { password: { type: 'required', message: 'Enter your password.' } },
    }),
  });
  return (
    <>
      <FormTextField form={form} name="email" label="E-mail" nextField="password" />
      <FormTextField form={form} name="password" label="Password" isPassword />
      <Button label="Sign in" onPress={form.handleSubmit(() => {})} />
    </>
  );
}

// React Native's Jest preset gives every TextInput the same `focus` mock.
const focus = jest.mocked(TextInput.prototype.focus);

function getFocusedLabel() {
  return focus.mock.contexts.at(-1)?.props['aria-label'];
}

beforeEach(() => {
  focus.mockClear();
  render(<SignInForm />);
});

test('the return key focuses nextField', async () => {
  await userEvent.type(screen.getByLabelText('E-mail'), 'a', { submitEditing: true });

  await waitFor(() => expect(getFocusedLabel()).toBe('Password'));
});

test('a failed submit shows the error', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter your password.');
});

test('a failed submit focuses the first invalid field', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  await waitFor(() => expect(getFocusedLabel()).toBe('Password'));
});

test('a password is hidden until it is revealed', async () => {
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
