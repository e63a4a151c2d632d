import { zodResolver } from '@hookform/resolvers/zod';
import { previewInvitation } from '@sootline/api-client';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { emailSchema } from '@/components/account/account-schemas';
import { EmailField } from '@/components/account/credential-fields';
import { SubmitButton } from '@/components/submit-button';
import { Card, FormTextField, Screen, Text, useGoBack } from '@/components/ui';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { i18n } from '@/localization';
import { useSession } from '@/stores/session-context';

import type { CheckedInvitation } from './join-details-step';

const invitationCodeSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('auth:errors.required.invitationCode') }),
});

interface JoinCodeStepProps {
  onContinue: (invitation: CheckedInvitation) => void;
}

export function JoinCodeStep({ onContinue }: JoinCodeStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const goBack = useGoBack();
  const client = useSession((state) => state.anonymousClient);
  const form = useForm({
    resolver: zodResolver(invitationCodeSchema),
    defaultValues: { email: '', code: '' },
  });
  const submit = useFormSubmit(form, async (values) =>
    onContinue({ ...values, ...(await previewInvitation(client, values)) }),
  );

  return (
    <Screen
      title={t('join.title')}
      onBack={goBack}
      footer={<SubmitButton label={t('join.continue')} submit={submit} />}
    >
      <Card>
        <Text color="textSecondary">{t('join.codeMessage')}</Text>
        <EmailField form={form} name="email" nextField="code" />
        <FormTextField
          form={form}
          name="code"
          label={t('fields.invitationCode')}
          hint={t('join.codeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="one-time-code"
          returnKeyType="go"
          onSubmitEditing={submit.submitForm}
        />
      </Card>
    </Screen>
  );
}
