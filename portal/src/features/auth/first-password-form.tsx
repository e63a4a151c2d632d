import { Button } from '@mantine/core';
import { setFirstPassword, type LoginRequest } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { Form } from '@/components/ui/form';
import { PasswordField } from '@/components/ui/password-field';
import { StandalonePage } from '@/components/ui/standalone-page';
import { useApiForm } from '@/hooks/use-api-form';
import { useApiClient } from '@/stores/api-context';
import { startSession } from '@/stores/session-store';

const firstPasswordSchema = z
  .object({ new_password: z.string().min(1, 'Enter a new password.'), confirmation: z.string() })
  .refine((values) => values.confirmation === values.new_password, {
    path: ['confirmation'],
    message: 'The two passwords are different.',
  });

interface FirstPasswordFormProps {
  temporaryLogin: LoginRequest;
  onBack: () => void;
}

export function FirstPasswordForm({ temporaryLogin, onBack }: FirstPasswordFormProps): ReactNode {
  const client = useApiClient();
  const { email, password } = temporaryLogin;
  const { form, submission } = useApiForm({
    initialValues: { new_password: '', confirmation: '' },
    schema: firstPasswordSchema,
    send: ({ new_password }) =>
      setFirstPassword(client, { email, temporary_password: password, new_password }),
    onSuccess: startSession,
  });

  return (
    <StandalonePage
      title="Choose your password"
      description={`It replaces the temporary password for ${email}.`}
    >
      <Form
        submission={submission}
        actions={
          <>
            <Button type="submit" loading={submission.isPending}>
              Save and sign in
            </Button>
            <Button variant="default" onClick={onBack}>
              Back
            </Button>
          </>
        }
      >
        {/* Tells a password manager which account the new password belongs to. */}
        <input hidden readOnly autoComplete="username" value={email} />
        <PasswordField
          label="New password"
          description="At least 8 characters, and not only digits."
          autoComplete="new-password"
          autoFocus
          {...form.getInputProps('new_password')}
        />
        <PasswordField
          label="Type it again"
          autoComplete="new-password"
          {...form.getInputProps('confirmation')}
        />
      </Form>
    </StandalonePage>
  );
}
