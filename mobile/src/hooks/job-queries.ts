import { getJob, getJobCounts, hasErrorStatus, listJobs } from '@sootline/api-client';
import type {
  ApiClient,
  JobActionBody,
  JobCounts,
  JobDetail,
  JobListQuery,
  JobSummary,
} from '@sootline/api-client';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type {
  QueryClient,
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '@/stores/account-context';
import { storeJob } from '@/stores/query-cache/job-cache';
import { jobKeys } from '@/stores/query-cache/job-keys';
import { usePollInterval } from '@/stores/live-updates-context';

import { usePagedQuery } from './use-paged-query';

export function useJobList(query: JobListQuery): UseInfiniteQueryResult<JobSummary[]> {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: jobKeys.getList(query),
    fetchPage: (cursor) => listJobs(client, { ...query, cursor }),
    // Rows stay while a search changes, but never show under another tab.
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.meta?.tab === query.tab ? previousData : undefined,
    meta: { tab: query.tab, isPersisted: !query.search },
  });
}

export function useJobCounts(): UseQueryResult<JobCounts> {
  const client = useApiClient();
  return useQuery({
    queryKey: jobKeys.counts,
    queryFn: () => getJobCounts(client),
    refetchInterval: usePollInterval(),
  });
}

/** `data` is null after a 404, which evicts the cached job: it has left the user's scope. */
export function useJob(jobId: string): UseQueryResult<JobDetail | null> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: jobKeys.getDetail(jobId),
    queryFn: async () => {
      try {
        return await getJob(client, jobId);
      } catch (error) {
        if (!hasErrorStatus(error, 404)) throw error;
        void queryClient.invalidateQueries({ queryKey: jobKeys.lists });
        return null;
      }
    },
    refetchInterval: usePollInterval(),
  });
}

/** Refetch the job and every list. Resolve when the job has been refetched. */
export function refreshJob(queryClient: QueryClient, jobId: string): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: jobKeys.lists });
  return queryClient.invalidateQueries({ queryKey: jobKeys.getDetail(jobId) });
}

/** Correct the cache after a failed write: evict the job on 404, refetch it on 409 and 422. */
export async function reconcileJob(
  queryClient: QueryClient,
  jobId: string,
  error: unknown,
): Promise<void> {
  if (hasErrorStatus(error, 404)) await storeJob(queryClient, jobId, null);
  else if (hasErrorStatus(error, 409) || hasErrorStatus(error, 422)) {
    await refreshJob(queryClient, jobId);
  }
}

/** Mutation for a write that answers with the job, which then replaces the cached one. */
export function useJobUpdate<Body>(
  jobId: string,
  sendUpdate: (client: ApiClient, jobId: string, body: Body) => Promise<JobDetail>,
): UseMutationResult<JobDetail, Error, Body> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Body) => sendUpdate(client, jobId, body),
    onSuccess: (updatedJob) => storeJob(queryClient, jobId, updatedJob),
    onError: (error) => reconcileJob(queryClient, jobId, error),
  });
}

/**
 * Mutation for a transition such as `acceptJob`. Its variables are the request body without
 * `from_status`, which is `job.status`, so that the server refuses an action on a stale job.
 */
export function useJobAction<Body extends object>(
  job: Pick<JobDetail, 'id' | 'status'>,
  sendAction: (client: ApiClient, jobId: string, body: JobActionBody<Body>) => Promise<JobDetail>,
): UseMutationResult<JobDetail, Error, Body> {
  return useJobUpdate(job.id, (client, jobId, body: Body) =>
    sendAction(client, jobId, { ...body, from_status: job.status }),
  );
}
