import { changePassword } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { Card } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { PasswordField } from '@/components/ui/password-field';
import { showSuccessToast } from '@/components/ui/toast';
import { useApiForm } from '@/hooks/use-api-form';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useApiClient } from '@/stores/api-context';
import { startSession } from '@/stores/session-store';

import { AuthForm } from './auth-form';
import { NEW_PASSWORD_VALUES, NewPasswordFields, newPasswordSchema } from './new-password-fields';

const changeSchema = newPasswordSchema.safeExtend({
  current_password: z.string().min(1, 'Enter your current password.'),
});

export default function ChangePasswordPage(): ReactNode {
  const client = useApiClient();
  const { email } = useCurrentUser();
  const { form, submission } = useApiForm({
    initialValues: { current_password: '', ...NEW_PASSWORD_VALUES },
    schema: changeSchema,
    // The old tokens are revoked, so the new ones must be stored before any query refetches.
    send: ({ current_password, new_password }) =>
      changePassword(client, { current_password, new_password }).then(startSession),
    onSuccess: () => showSuccessToast('Password changed'),
  });

  return (
    <Page title="Change password" subtitle="You stay signed in here, and are signed out elsewhere">
      <Card p={24} maw={460}>
        <AuthForm submission={submission} submitLabel="Change password">
          <PasswordField
            label="Current password"
            autoComplete="current-password"
            {...form.getInputProps('current_password')}
          />
          <NewPasswordFields form={form} email={email} />
        </AuthForm>
      </Card>
    </Page>
  );
}
