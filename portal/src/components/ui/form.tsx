import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';

import type { FormSubmission } from '@/hooks/use-api-form';

import classes from './form.module.css';
import { Notice } from './notice';

interface FormProps {
  submission: FormSubmission;
  actions: ReactNode;
  /** Keeps the error and the buttons in view while a tall dialog scrolls. */
  hasStickyFooter?: boolean;
  children: ReactNode;
}

/** Fields, then any error that belongs to no field, then the buttons. */
export function Form({ submission, actions, hasStickyFooter, children }: FormProps): ReactNode {
  return (
    <form noValidate onSubmit={submission.handleSubmit}>
      <Stack>
        {children}
        <Stack
          className={hasStickyFooter ? `${classes.dialogFooter} sticky-footer` : classes.footer}
          gap="sm"
        >
          {submission.errorMessage && <Notice tone="danger" title={submission.errorMessage} />}
          {actions}
        </Stack>
      </Stack>
    </form>
  );
}
