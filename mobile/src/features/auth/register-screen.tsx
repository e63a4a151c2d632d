import { zodResolver } from '@hookform/resolvers/zod';
import { registerOrganisation } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  companySchema,
  contactSchema,
  emailSchema,
  newPasswordSchema,
} from '@/components/account/account-schemas';
import { CompanyFields } from '@/components/account/company-fields';
import { ContactFields } from '@/components/account/contact-fields';
import { EmailField, NewPasswordField } from '@/components/account/credential-fields';
import { DiscardChangesDialog } from '@/components/discard-changes-dialog';
import { SubmitButton } from '@/components/submit-button';
import { Card, Screen } from '@/components/ui';
import { useFormSubmit } from '@/hooks/use-form-submit';

import { useCredentialExchange } from './use-credential-exchange';

const registrationSchema = companySchema
  .and(contactSchema)
  .and(z.object({ email: emailSchema, password: newPasswordSchema }));

const EMPTY_VALUES = {
  company_name: '',
  gstin: '',
  state_code: '',
  address: '',
  name: '',
  phone: '',
  email: '',
  password: '',
};

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const exchangeCredentials = useCredentialExchange();
  const form = useForm({ resolver: zodResolver(registrationSchema), defaultValues: EMPTY_VALUES });
  const submit = useFormSubmit(form, (values) =>
    exchangeCredentials({ email: values.email, password: values.password }, (client) =>
      registerOrganisation(client, values),
    ),
  );

  return (
    <Screen
      title={t('register.title')}
      subtitle={t('register.subtitle')}
      onBack={() => router.dismissTo('/sign-in')}
      footer={<SubmitButton label={t('register.action')} submit={submit} />}
    >
      <FormProvider {...form}>
        <Card title={t('register.company')}>
          <CompanyFields />
        </Card>
        <Card title={t('register.contact')}>
          <ContactFields nextField="email" />
        </Card>
      </FormProvider>
      <Card title={t('register.credentials')}>
        <EmailField form={form} name="email" nextField="password" />
        <NewPasswordField
          form={form}
          name="password"
          label={t('fields.password')}
          onSubmitEditing={submit.submitForm}
        />
      </Card>
      <DiscardChangesDialog hasChanges={submit.hasUnsavedChanges} />
    </Screen>
  );
}
