import { setFirstPassword, type LoginRequest } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { StandalonePage } from '@/components/ui/standalone-page';
import { useApiForm } from '@/hooks/use-api-form';
import { useApiClient } from '@/stores/api-context';
import { startSession } from '@/stores/session-store';

import { AuthForm } from './auth-form';
import { NEW_PASSWORD_VALUES, NewPasswordFields, newPasswordSchema } from './new-password-fields';

interface FirstPasswordFormProps {
  temporaryLogin: LoginRequest;
  onBack: () => void;
}

export function FirstPasswordForm({ temporaryLogin, onBack }: FirstPasswordFormProps): ReactNode {
  const client = useApiClient();
  const { email, password } = temporaryLogin;
  const { form, submission } = useApiForm({
    initialValues: NEW_PASSWORD_VALUES,
    schema: newPasswordSchema,
    send: ({ new_password }) =>
      setFirstPassword(client, { email, temporary_password: password, new_password }),
    onSuccess: startSession,
  });

  return (
    <StandalonePage
      title="Choose your password"
      description={`It replaces the temporary password for ${email}.`}
    >
      <AuthForm submission={submission} submitLabel="Save and sign in" onBack={onBack}>
        <NewPasswordFields form={form} email={email} autoFocus />
      </AuthForm>
    </StandalonePage>
  );
}
