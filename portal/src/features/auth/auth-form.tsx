import { Button } from '@mantine/core';
import type { ReactNode } from 'react';

import { Form } from '@/components/ui/form';
import type { FormSubmission } from '@/hooks/use-api-form';

interface AuthFormProps {
  submission: FormSubmission;
  submitLabel: string;
  onBack?: () => void;
  children: ReactNode;
}

export function AuthForm({ submission, submitLabel, onBack, children }: AuthFormProps): ReactNode {
  return (
    <Form
      submission={submission}
      actions={
        <>
          <Button type="submit" loading={submission.isPending}>
            {submitLabel}
          </Button>
          {onBack && (
            <Button variant="default" onClick={onBack}>
              Back
            </Button>
          )}
        </>
      }
    >
      {children}
    </Form>
  );
}
