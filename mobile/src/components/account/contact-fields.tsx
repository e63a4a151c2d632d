import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';

import type { ContactValues } from './account-schemas';

interface ContactFieldsProps {
  /** The form's next field after the phone number, if it has one. */
  nextField?: 'email' | 'password';
}

/** The fields of `contactSchema`, bound to the nearest FormProvider. */
export function ContactFields({ nextField }: ContactFieldsProps): ReactElement {
  const { t } = useTranslation('auth');
  const form = useFormContext<ContactValues & { email?: string; password?: string }>();

  return (
    <>
      <FormTextField
        form={form}
        name="name"
        nextField="phone"
        label={t('fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="name"
      />
      <FormTextField
        form={form}
        name="phone"
        nextField={nextField}
        label={t('fields.phone')}
        keyboardType="phone-pad"
        autoComplete="tel"
      />
    </>
  );
}
