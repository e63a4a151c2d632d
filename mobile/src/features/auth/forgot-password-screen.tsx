import { zodResolver } from '@hookform/resolvers/zod';
import { requestPasswordReset } from '@sootline/api-client';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { emailSchema } from '@/components/account/account-schemas';
import { EmailField } from '@/components/account/credential-fields';
import { SubmitButton } from '@/components/submit-button';
import { Button, Card, Screen, Text, useGoBack } from '@/components/ui';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSession } from '@/stores/session-context';

const resetRequestSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const params = useLocalSearchParams<{ email?: string }>();
  const router = useRouter();
  const goBack = useGoBack();
  const client = useSession((state) => state.anonymousClient);
  const form = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: params.email ?? '' },
  });
  const submit = useFormSubmit(form, async ({ email }) => {
    await requestPasswordReset(client, { email });
    openCodeEntry({ email });
  });

  function openCodeEntry({ email }: { email: string }): void {
    router.navigate({ pathname: '/reset-password', params: { email } });
  }

  return (
    <Screen
      title={t('reset.title')}
      onBack={goBack}
      footer={<SubmitButton label={t('reset.sendCode')} submit={submit} />}
    >
      <Card>
        <Text color="textSecondary">{t('reset.emailMessage')}</Text>
        <EmailField
          form={form}
          name="email"
          returnKeyType="send"
          onSubmitEditing={submit.submitForm}
        />
      </Card>
      {/* Android can end the app while the user reads the e-mail, and a new code revokes that one. */}
      <Button
        label={t('reset.hasCode')}
        variant="text"
        onPress={form.handleSubmit(openCodeEntry)}
      />
    </Screen>
  );
}
