import { fireEvent, screen } from '@testing-library/react-native';

import { fillFields, findAndPressButton, pressButton } from './interactions';

export async function submitSignIn({ email, password }: { email: string; password: string }) {
  await screen.findByLabelText('Password');
  fillFields({ 'E-mail': email, Password: password });
  pressButton('Sign in');
}

export async function signOutFromProfile(confirmLabel = 'Yes, sign out') {
  fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  await findAndPressButton('Sign out');
  pressButton(confirmLabel);
  await screen.findByLabelText('Password');
}
