import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactNode } from 'react';

export function EmailField(props: TextInputProps): ReactNode {
  return <TextInput label="E-mail" type="email" autoComplete="username" autoFocus {...props} />;
}
