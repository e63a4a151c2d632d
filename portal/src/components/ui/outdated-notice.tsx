import { Button } from '@mantine/core';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/lib/error-messages';

import { Notice } from './notice';

interface OutdatedNoticeProps {
  /** "These centres", "This job". */
  subject: string;
  error: unknown;
  onRetry: () => void;
}

/** Stands above data whose refresh failed. */
export function OutdatedNotice({ subject, error, onRetry }: OutdatedNoticeProps): ReactNode {
  return (
    <Notice
      tone="warning"
      title={`${subject} may be out of date`}
      action={
        <Button variant="default" size="xs" onClick={() => onRetry()}>
          Retry
        </Button>
      }
    >
      {getErrorMessage(error)}
    </Notice>
  );
}
