import { zodResolver } from '@hookform/resolvers/zod';
import { resetPassword } from '@sootline/api-client';
import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { newPasswordSchema } from '@/components/account/account-schemas';
import { NewPasswordField } from '@/components/account/credential-fields';
import { SubmitButton } from '@/components/submit-button';
import { Button, Card, FormTextField, Notice, Screen, showToast } from '@/components/ui';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { i18n } from '@/localization';

import { useCredentialExchange } from './use-credential-exchange';

const CODE_LENGTH = 6;

// A code allows five attempts, so an incomplete one is not sent. The server drops separators.
const resetSchema = z.object({
  code: z.string().refine((code) => code.match(/\p{Nd}/gu)?.length === CODE_LENGTH, {
    error: () => i18n.t('auth:errors.resetCode', { length: CODE_LENGTH }),
  }),
  new_password: newPasswordSchema,
});

function ResetPasswordForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const exchangeCredentials = useCredentialExchange();
  const form = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { code: '', new_password: '' },
  });
  const submit = useFormSubmit(form, async (values) => {
    await exchangeCredentials({ email, password: values.new_password }, (client) =>
      resetPassword(client, { email, ...values }),
    );
    showToast(t('reset.saved'));
  });

  function requestCode(): void {
    router.dismissTo({ pathname: '/forgot-password', params: { email } });
  }

  return (
    <Screen
      title={t('reset.title')}
      onBack={requestCode}
      footer={<SubmitButton label={t('reset.action')} submit={submit} />}
    >
      <Notice
        icon="mail"
        title={t('reset.codeTitle')}
        message={t('reset.codeMessage', { email })}
      />
      <Card>
        <FormTextField
          form={form}
          name="code"
          nextField="new_password"
          label={t('fields.resetCode')}
          keyboardType="number-pad"
          autoComplete="one-time-code"
        />
        <NewPasswordField form={form} name="new_password" onSubmitEditing={submit.submitForm} />
      </Card>
      <Button label={t('reset.requestCode')} variant="text" onPress={requestCode} />
    </Screen>
  );
}

export function ResetPasswordScreen(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <ResetPasswordForm email={email} /> : <Redirect href="/forgot-password" />;
}
