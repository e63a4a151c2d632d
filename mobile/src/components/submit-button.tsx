import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormSubmit } from '@/hooks/use-form-submit';

import { Button, Notice } from './ui';

interface SubmitButtonProps {
  label: string;
  submit: FormSubmit;
  variant?: 'primary' | 'danger';
}

/** A form's main button, below the failure of its last attempt. */
export function SubmitButton({ label, submit, variant }: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {submit.errorMessage !== undefined && <Notice tone="danger" message={submit.errorMessage} />}
      <Button
        label={submit.canRetry ? t('actions.retry') : label}
        variant={variant}
        isBusy={submit.isSubmitting}
        onPress={submit.submitForm}
      />
    </>
  );
}
