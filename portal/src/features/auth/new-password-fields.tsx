import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { PasswordField } from '@/components/ui/password-field';

export const NEW_PASSWORD_VALUES = { new_password: '', confirmation: '' };

export const newPasswordSchema = z
  .object({ new_password: z.string().min(1, 'Enter a new password.'), confirmation: z.string() })
  .refine((values) => values.confirmation === values.new_password, {
    path: ['confirmation'],
    message: 'The two passwords are different.',
  });

interface NewPasswordFieldsProps {
  form: Pick<UseFormReturnType<typeof NEW_PASSWORD_VALUES>, 'getInputProps'>;
  email: string;
  autoFocus?: boolean;
}

export function NewPasswordFields({ form, email, autoFocus }: NewPasswordFieldsProps): ReactNode {
  return (
    <>
      {/* Tells a password manager which account the new password belongs to. */}
      <input hidden readOnly autoComplete="username" value={email} />
      <PasswordField
        label="New password"
        description="At least 8 characters, and not only digits."
        autoComplete="new-password"
        autoFocus={autoFocus}
        {...form.getInputProps('new_password')}
      />
      <PasswordField
        label="Type it again"
        autoComplete="new-password"
        {...form.getInputProps('confirmation')}
      />
    </>
  );
}
