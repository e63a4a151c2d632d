import { Anchor, Button, TextInput } from '@mantine/core';
import { hasErrorCode, obtainTokens, type LoginRequest } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { Form } from '@/components/ui/form';
import { Notice } from '@/components/ui/notice';
import { PasswordField } from '@/components/ui/password-field';
import { StandalonePage } from '@/components/ui/standalone-page';
import { useApiForm } from '@/hooks/use-api-form';
import { emailSchema } from '@/lib/contact-schemas';
import { useApiClient } from '@/stores/api-context';
import { startSession, useSessionStore } from '@/stores/session-store';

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
      <Form
        submission={submission}
        actions={
          <>
            <Button type="submit" loading={submission.isPending}>
              Sign in
            </Button>
            <Anchor
              component="button"
              type="button"
              size="sm"
              fw={600}
              py="xs"
              onClick={() => onForgotPassword(form.values.email)}
            >
              Forgot your password?
            </Anchor>
          </>
        }
      >
        <TextInput
          label="E-mail"
          type="email"
          autoComplete="username"
          autoFocus
          {...form.getInputProps('email')}
        />
        <PasswordField
          label="Password"
          autoComplete="current-password"
          {...form.getInputProps('password')}
        />
      </Form>
    </StandalonePage>
  );
}
