import { zodResolver } from '@hookform/resolvers/zod';
import { acceptInvitation } from '@sootline/api-client';
import type { InvitationPreview, MailedCodeRequest } from '@sootline/api-client';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { contactSchema, newPasswordSchema } from '@/components/account/account-schemas';
import { ContactFields } from '@/components/account/contact-fields';
import { NewPasswordField } from '@/components/account/credential-fields';
import { DiscardChangesDialog } from '@/components/discard-changes-dialog';
import { SubmitButton } from '@/components/submit-button';
import { Card, Notice, Screen, useGoBack } from '@/components/ui';
import { useFormSubmit } from '@/hooks/use-form-submit';

import { useCredentialExchange } from './use-credential-exchange';

export type CheckedInvitation = MailedCodeRequest & InvitationPreview;

const colleagueSchema = contactSchema.extend({ password: newPasswordSchema });

export function JoinDetailsStep({ invitation }: { invitation: CheckedInvitation }): ReactElement {
  const { email, code, organisation_name, invited_by_name, replaced_organisation_name } =
    invitation;
  const { t } = useTranslation('auth');
  const goBack = useGoBack();
  const exchangeCredentials = useCredentialExchange();
  const form = useForm({
    resolver: zodResolver(colleagueSchema),
    defaultValues: { name: '', phone: '', password: '' },
  });
  const submit = useFormSubmit(form, (values) =>
    exchangeCredentials({ email, password: values.password }, (client) =>
      acceptInvitation(client, { email, code, ...values }),
    ),
  );

  return (
    <Screen
      title={t('join.title')}
      subtitle={email}
      onBack={goBack}
      footer={<SubmitButton label={t('join.action')} submit={submit} />}
    >
      <Notice
        tone="success"
        icon="company"
        message={t('join.invitedBy', { name: invited_by_name, company: organisation_name })}
      />
      {replaced_organisation_name !== null && (
        <Notice
          tone="warning"
          title={t('join.replacedTitle')}
          message={t('join.replacedMessage', { company: replaced_organisation_name })}
        />
      )}
      <Card title={t('join.details')}>
        <FormProvider {...form}>
          <ContactFields nextField="password" />
        </FormProvider>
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
