import { listJobs } from '@sootline/api-client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/stores/account-context';
import { jobKeys } from '@/stores/query-cache/job-keys';

/** Whether the user can see any job, in any status. */
export function useHasJobs({ isEnabled }: { isEnabled: boolean }): UseQueryResult<boolean> {
  const client = useApiClient();
  return useQuery({
    queryKey: [...jobKeys.lists, 'has-jobs'],
    queryFn: async () => (await listJobs(client, { tab: 'all' })).results.length > 0,
    enabled: isEnabled,
  });
}
