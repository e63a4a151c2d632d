import { zodResolver } from '@hookform/resolvers/zod';
import { changePassword } from '@sootline/api-client';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { newPasswordSchema, passwordSchema } from '@/components/account/account-schemas';
import { CurrentPasswordField, NewPasswordField } from '@/components/account/credential-fields';
import { DiscardChangesDialog } from '@/components/discard-changes-dialog';
import { SubmitButton } from '@/components/submit-button';
import { Card, Notice, Screen, showToast, useGoBack } from '@/components/ui';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSession } from '@/stores/session-context';

const passwordChangeSchema = z.object({
  current_password: passwordSchema,
  new_password: newPasswordSchema,
});

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'auth', 'common']);
  const goBack = useGoBack();
  const { email } = useCurrentUser();
  const replaceTokens = useSession((state) => state.replaceTokens);
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { current_password: '', new_password: '' },
  });
  const submit = useFormSubmit(form, async (values) => {
    await replaceTokens((client) => changePassword(client, values));
    showToast(t('password.saved'));
    goBack();
  });

  return (
    <Screen
      title={t('password.title')}
      subtitle={email}
      onBack={goBack}
      footer={<SubmitButton label={t('common:actions.save')} submit={submit} />}
    >
      <Card>
        <CurrentPasswordField
          form={form}
          name="current_password"
          nextField="new_password"
          label={t('auth:fields.currentPassword')}
        />
        <NewPasswordField form={form} name="new_password" onSubmitEditing={submit.submitForm} />
      </Card>
      <Notice message={t('password.message')} />
      <DiscardChangesDialog hasChanges={submit.hasUnsavedChanges} />
    </Screen>
  );
}
