import { Button } from '@mantine/core';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/lib/error-messages';
import { formatTimestamp } from '@/lib/format';

import { Notice } from './notice';

interface RetryNoticeProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** A failed request in a small space: a dialog, a panel or one card of a page. */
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

interface OutdatedNoticeProps extends Omit<RetryNoticeProps, 'title'> {
  /** "These centres", "What you see". */
  subject: string;
  /** When the data last loaded, in milliseconds since the epoch. */
  updatedAt: number;
}

/** Stands above data whose refresh failed. */
export function OutdatedNotice({
  subject,
  updatedAt,
  ...noticeProps
}: OutdatedNoticeProps): ReactNode {
  const time = formatTimestamp(new Date(updatedAt).toISOString());
  return (
    <RetryNotice {...noticeProps} title={`${subject} may be out of date · Last updated ${time}`} />
  );
}
