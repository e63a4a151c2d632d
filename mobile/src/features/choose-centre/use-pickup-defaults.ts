import { getPickupDefaults, type PickupDefaults } from '@sootline/api-client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/stores/account-context';

/** The pickup and city of the organisation's last job, or else its billing address. */
export function usePickupDefaults(jobId: string): UseQueryResult<PickupDefaults> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['pickup-defaults', jobId],
    queryFn: () => getPickupDefaults(client, jobId),
    // Each job that is sent changes the defaults, so a cached copy could send an old address.
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
