import type { LiveEvent } from '@sootline/api-client';
import type { InvalidateQueryFilters, QueryClient } from '@tanstack/react-query';

import { jobKeys } from './job-keys';
import { notificationKeys } from './notification-keys';

function listStaleQueries(event: LiveEvent): InvalidateQueryFilters[] {
  switch (event.type) {
    case 'connection.ready':
      return [{}];
    case 'job.changed':
      return [{ queryKey: jobKeys.lists }, { queryKey: jobKeys.getDetail(event.job_id) }];
    case 'notifications.changed':
      return [{ queryKey: notificationKeys.all }];
    // Also an event type that a later version of the server adds.
    default:
      return [{ predicate: ({ queryKey }) => queryKey[0] !== jobKeys.all[0] }];
  }
}

/** Refetch the mounted queries that `event` concerns, and mark the others as stale. */
export function invalidateForEvent(queryClient: QueryClient, event: LiveEvent): void {
  for (const filters of listStaleQueries(event)) void queryClient.invalidateQueries(filters);
}
