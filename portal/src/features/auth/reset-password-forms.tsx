import { TextInput } from '@mantine/core';
import { requestPasswordReset, resetPassword } from '@sootline/api-client';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { StandalonePage } from '@/components/ui/standalone-page';
import { TextButton } from '@/components/ui/text-button';
import { showErrorToast, showSuccessToast } from '@/components/ui/toast';
import { useApiForm } from '@/hooks/use-api-form';
import { emailSchema } from '@/lib/contact-schemas';
import { getErrorMessage } from '@/lib/error-messages';
import { createTextSchema } from '@/lib/field-schemas';
import { useApiClient } from '@/stores/api-context';
import { startSession } from '@/stores/session-store';

import { AuthForm } from './auth-form';
import { EmailField } from './email-field';
import { NEW_PASSWORD_VALUES, NewPasswordFields, newPasswordSchema } from './new-password-fields';

const requestSchema = z.object({ email: emailSchema });
const resetSchema = newPasswordSchema.safeExtend({
  code: createTextSchema('Enter the code from the e-mail.', 20),
});

interface ResetFormProps {
  email: string;
  onBack: () => void;
}

export function ResetRequestForm(
  props: ResetFormProps & { onSent: (email: string) => void },
): ReactNode {
  const { email, onSent, onBack } = props;
  const client = useApiClient();
  const { form, submission } = useApiForm({
    initialValues: { email },
    schema: requestSchema,
    send: (body) => requestPasswordReset(client, body).then(() => body.email),
    onSuccess: onSent,
  });

  return (
    <StandalonePage title="Reset your password" description="We will e-mail you a 6-digit code.">
      <AuthForm submission={submission} submitLabel="Send code" onBack={onBack}>
        <EmailField {...form.getInputProps('email')} />
      </AuthForm>
    </StandalonePage>
  );
}

export function ResetCodeForm({ email, onBack }: ResetFormProps): ReactNode {
  const client = useApiClient();
  const { form, submission } = useApiForm({
    initialValues: { code: '', ...NEW_PASSWORD_VALUES },
    schema: resetSchema,
    send: ({ code, new_password }) => resetPassword(client, { email, code, new_password }),
    onSuccess: startSession,
  });
  const resend = useMutation({
    mutationFn: () => requestPasswordReset(client, { email }),
    onSuccess: () => showSuccessToast('A new code is on its way'),
    onError: (error) => showErrorToast('Could not send a new code', getErrorMessage(error)),
  });

  return (
    <StandalonePage
      title="Check your e-mail"
      description={`If ${email} has an account, a code is on its way. It works for 15 minutes.`}
    >
      <AuthForm submission={submission} submitLabel="Save and sign in" onBack={onBack}>
        <TextInput
          label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          description={
            <TextButton disabled={resend.isPending} onClick={() => resend.mutate()}>
              Send a new code
            </TextButton>
          }
          {...form.getInputProps('code')}
        />
        <NewPasswordFields form={form} email={email} />
      </AuthForm>
    </StandalonePage>
  );
}
