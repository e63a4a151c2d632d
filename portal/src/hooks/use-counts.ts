import { getJobCounts, getOrganisationCounts } from '@sootline/api-client';
import type { JobCounts, OrganisationCounts } from '@sootline/api-client';
import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/stores/api-context';

export function useJobCounts(): JobCounts | undefined {
  const client = useApiClient();
  return useQuery({ queryKey: ['jobs', 'counts'], queryFn: () => getJobCounts(client) }).data;
}

export function useOrganisationCounts(): OrganisationCounts | undefined {
  const client = useApiClient();
  return useQuery({
    queryKey: ['organisations', 'counts'],
    queryFn: () => getOrganisationCounts(client),
  }).data;
}
