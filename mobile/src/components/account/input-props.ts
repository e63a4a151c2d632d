import type { TextInputProps } from 'react-native';

// A password manager pairs the `username` field with the password field beside it.
export const emailInputProps = {
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'username',
} satisfies TextInputProps;
