import type { ReactElement } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';

import { MIN_PASSWORD_LENGTH } from './account-schemas';

interface NewPasswordFieldProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  onSubmitEditing: () => void;
}

/** The field of `newPasswordSchema`. It is a form's last, so its return key submits. */
export function NewPasswordField<Values extends FieldValues, Output>(
  props: NewPasswordFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <FormTextField
      {...props}
      hint={t('fields.passwordHint', { length: MIN_PASSWORD_LENGTH })}
      isPassword
      autoComplete="new-password"
      returnKeyType="go"
    />
  );
}
