import type { JobDetail } from '@sootline/api-client';
import type { QueryClient } from '@tanstack/react-query';

import { jobKeys } from './job-keys';

/** Cache the result of a write, then refetch it and the lists. Null evicts it. */
export async function storeJob(
  queryClient: QueryClient,
  jobId: string,
  job: JobDetail | null,
): Promise<void> {
  const queryKey = jobKeys.getDetail(jobId);
  // A fetch that started before the write would overwrite its result. `exact` spares the comments.
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, job);
  // The response may itself be older than a change whose event has already arrived.
  void queryClient.invalidateQueries({ queryKey, exact: true });
  void queryClient.invalidateQueries({ queryKey: jobKeys.lists });
}
