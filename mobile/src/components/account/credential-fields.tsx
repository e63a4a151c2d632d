import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';

import { MIN_PASSWORD_LENGTH } from './account-schemas';

type CredentialFieldProps<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof FormTextField<Values, Output>>,
  'label'
> & { label?: string };

export function EmailField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <FormTextField
      label={t('fields.email')}
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      // A password manager pairs the `username` field with the password field beside it.
      autoComplete="username"
      {...props}
    />
  );
}

export function CurrentPasswordField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <FormTextField
      label={t('fields.password')}
      isPassword
      autoComplete="current-password"
      {...props}
    />
  );
}

/** The field of `newPasswordSchema`. It is a form's last, so `onSubmitEditing` should submit. */
export function NewPasswordField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <FormTextField
      label={t('fields.newPassword')}
      hint={t('fields.passwordHint', { length: MIN_PASSWORD_LENGTH })}
      isPassword
      autoComplete="new-password"
      returnKeyType="go"
      {...props}
    />
  );
}
