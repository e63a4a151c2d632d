import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';

import type { FormSubmission } from '@/hooks/use-api-form';

import { Notice } from './notice';

interface FormProps {
  submission: FormSubmission;
  actions: ReactNode;
  children: ReactNode;
}

/** Fields, then any error that belongs to no field, then the buttons. */
export function Form({ submission, actions, children }: FormProps): ReactNode {
  return (
    <form noValidate onSubmit={submission.handleSubmit}>
      <Stack>
        {children}
        {submission.errorMessage && <Notice tone="danger" title={submission.errorMessage} />}
        <Stack mt="xs" gap="sm">
          {actions}
        </Stack>
      </Stack>
    </form>
  );
}
