import { getJob, type JobDetail } from '@sootline/api-client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/stores/api-context';

export function useJob(jobId: string): UseQueryResult<JobDetail> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['jobs', 'detail', jobId],
    queryFn: () => getJob(client, jobId),
    // A job that was edited while it was closed must not reopen with its cached content.
    gcTime: 0,
  });
}
