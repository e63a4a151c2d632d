import { listCentres, type Centre, type City } from '@sootline/api-client';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/stores/account-context';

/** Lists the centres that take jobs, nearest first from `cityId` or else a staff user's centre. */
export function useCentres(cityId?: City['id']): UseQueryResult<Centre[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['centres', cityId],
    queryFn: () => listCentres(client, { city_id: cityId }),
    select: (page) => page.results,
    placeholderData: keepPreviousData,
    // A centre can stop taking jobs at any time.
    staleTime: 0,
  });
}
