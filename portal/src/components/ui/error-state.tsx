import { Button } from '@mantine/core';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/lib/error-messages';

import { MessageState } from './message-state';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactNode {
  return (
    <div role="alert">
      <MessageState
        icon="cloudOff"
        title={title}
        description={getErrorMessage(error)}
        action={
          <Button variant="default" onClick={() => onRetry()}>
            Retry
          </Button>
        }
      />
    </div>
  );
}
