import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { passwordSchema } from '@/components/account/account-schemas';
import { CurrentPasswordField } from '@/components/account/credential-fields';
import { SubmitButton } from '@/components/submit-button';
import { Card, ConfirmDialog, Screen, useGoBack } from '@/components/ui';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useFormSubmit } from '@/hooks/use-form-submit';

import { DeletionSummary } from './deletion-summary';
import { useAccountDeletion } from './use-account-deletion';

const deletionSchema = z.object({ password: passwordSchema });

export function DeleteAccountForm(): ReactElement {
  const { t } = useTranslation('profile');
  const goBack = useGoBack();
  const { email } = useCurrentUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({ resolver: zodResolver(deletionSchema), defaultValues: { password: '' } });
  const submit = useFormSubmit(form, useAccountDeletion());
  const askForConfirmation = form.handleSubmit(() => setIsConfirming(true));

  return (
    <Screen
      title={t('deletion.title')}
      subtitle={email}
      onBack={goBack}
      footer={
        <SubmitButton
          label={t('deletion.action')}
          variant="danger"
          submit={{ ...submit, submitForm: askForConfirmation }}
        />
      }
    >
      <DeletionSummary />
      <Card>
        <CurrentPasswordField
          form={form}
          name="password"
          hint={t('deletion.passwordHint')}
          returnKeyType="done"
        />
      </Card>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('deletion.confirm.title')}
        message={t('deletion.confirm.message')}
        confirmLabel={t('deletion.confirm.action')}
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          void submit.submitForm();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
