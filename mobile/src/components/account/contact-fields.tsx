import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';

import type { ContactValues } from './account-schemas';

/** The fields of `contactSchema`, bound to the nearest FormProvider. */
export function ContactFields(): ReactElement {
  const { t } = useTranslation('auth');
  const form = useFormContext<ContactValues>();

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
        label={t('fields.phone')}
        keyboardType="phone-pad"
        autoComplete="tel"
      />
    </>
  );
}
