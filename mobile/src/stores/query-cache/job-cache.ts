import type { JobDetail } from '@sootline/api-client';
import type { QueryClient } from '@tanstack/react-query';

import { jobKeys } from './job-keys';

/** Replace the cached job with the result of a write, and refetch the lists. Null evicts it. */
export async function storeJob(
  queryClient: QueryClient,
  jobId: string,
  job: JobDetail | null,
): Promise<void> {
  const queryKey = jobKeys.getDetail(jobId);
  // A fetch that started before the write would overwrite its result. `exact` spares the comments.
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, job);
  void queryClient.invalidateQueries({ queryKey: jobKeys.lists });
}
