import { Button } from '@mantine/core';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/lib/error-messages';

import { Notice } from './notice';

interface RetryNoticeProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** A failed request, where ErrorState would take too much space. */
export function RetryNotice({ title, error, onRetry }: RetryNoticeProps): ReactNode {
  return (
    <Notice
      tone="warning"
      title={title}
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
