import { hasErrorStatus } from '@sootline/api-client';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Card } from './card';
import { ErrorState } from './error-state';
import { MessageState, type MessageStateProps } from './message-state';
import { OutdatedNotice } from './outdated-notice';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  /** What is loaded, in lower case: "this job". */
  subject: string;
  skeleton: ReactNode;
  notFoundState?: MessageStateProps;
  children: (data: Data) => ReactNode;
}

/** A query's data, with its loading, failed and out-of-date states. */
export function QueryContent<Data>(props: QueryContentProps<Data>): ReactNode {
  const { query, subject, skeleton, notFoundState, children } = props;
  const { data, error, refetch } = query;

  if (data !== undefined) {
    return (
      <>
        {error && <OutdatedNotice subject="What you see" error={error} onRetry={refetch} />}
        {children(data)}
      </>
    );
  }
  if (!error) return skeleton && <div aria-busy>{skeleton}</div>;
  return (
    <Card>
      {notFoundState && hasErrorStatus(error, 404) ? (
        <MessageState {...notFoundState} />
      ) : (
        <ErrorState title={`Could not load ${subject}`} error={error} onRetry={refetch} />
      )}
    </Card>
  );
}
