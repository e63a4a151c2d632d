import { hasErrorCode, obtainTokens, type LoginRequest } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { Notice } from '@/components/ui/notice';
import { PasswordField } from '@/components/ui/password-field';
import { StandalonePage } from '@/components/ui/standalone-page';
import { TextButton } from '@/components/ui/text-button';
import { useApiForm } from '@/hooks/use-api-form';
import { emailSchema } from '@/lib/contact-schemas';
import { useApiClient } from '@/stores/api-context';
import { startSession, useSessionStore } from '@/stores/session-store';

import { AuthForm } from './auth-form';
import { EmailField } from './email-field';

const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});

interface SignInFormProps {
  onPasswordChangeRequired: (temporaryLogin: LoginRequest) => void;
  onForgotPassword: (email: string) => void;
}

export function SignInForm({
  onPasswordChangeRequired,
  onForgotPassword,
}: SignInFormProps): ReactNode {
  const client = useApiClient();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const { form, submission } = useApiForm({
    initialValues: { email: '', password: '' },
    schema: signInSchema,
    send: (credentials) =>
      obtainTokens(client, credentials).catch((error: unknown) => {
        if (hasErrorCode(error, 'password_change_required')) onPasswordChangeRequired(credentials);
        throw error;
      }),
    onSuccess: startSession,
  });

  return (
    <StandalonePage title="Sign in" description="The portal for Sootline administrators.">
      {hasExpired && <Notice tone="progress" title="You have been signed out. Sign in again." />}
      <AuthForm submission={submission} submitLabel="Sign in">
        <EmailField {...form.getInputProps('email')} />
        <PasswordField
          label="Password"
          autoComplete="current-password"
          {...form.getInputProps('password')}
        />
      </AuthForm>
      <TextButton onClick={() => onForgotPassword(form.values.email)}>
        Forgot your password?
      </TextButton>
    </StandalonePage>
  );
}
