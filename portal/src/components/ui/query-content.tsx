import { hasErrorStatus } from '@sootline/api-client';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Card } from './card';
import { ErrorState } from './error-state';
import { MessageState, type MessageStateProps } from './message-state';
import { RetryNotice } from './retry-notice';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  /** What is loaded, in lower case: "this job". */
  subject: string;
  skeleton: ReactNode;
  /** True inside a dialog or a card, where a failure shows as a notice. */
  isInline?: boolean;
  notFoundState?: MessageStateProps;
  children: (data: Data) => ReactNode;
}

/** A query's data, with its loading and failed states. */
export function QueryContent<Data>(props: QueryContentProps<Data>): ReactNode {
  const { query, subject, skeleton, isInline, notFoundState, children } = props;
  const { data, error, refetch } = query;

  if (data !== undefined) return children(data);
  if (!error) return skeleton && <div aria-busy>{skeleton}</div>;
  const errorProps = { title: `Could not load ${subject}`, error, onRetry: refetch };
  if (isInline) return <RetryNotice {...errorProps} />;
  return (
    <Card>
      {notFoundState && hasErrorStatus(error, 404) ? (
        <MessageState {...notFoundState} />
      ) : (
        <ErrorState {...errorProps} />
      )}
    </Card>
  );
}
