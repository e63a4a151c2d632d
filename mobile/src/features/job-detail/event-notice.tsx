import type { JobDetail } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { formatTimestamp } from '@/lib/format';

import { findExplainingEvent, getEventDetails, getEventTitle } from './job-events';

/** Repeats, above the fold, the reason why a job left the usual flow. */
export function EventNotice({ job }: { job: JobDetail }): ReactNode {
  const event = findExplainingEvent(job);
  if (!event) return null;

  return (
    <Notice
      tone={event.action === 'transfer' ? 'info' : 'warning'}
      title={getEventTitle(job, event)}
      message={getEventDetails(job, event) || formatTimestamp(event.occurred_at)}
    />
  );
}
