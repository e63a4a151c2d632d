import { getAnalytics, getCentre, setCentreIntake } from '@sootline/api-client';
import type { Analytics, Centre } from '@sootline/api-client';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { getPeriodStart } from '@/lib/period';
import type { Period } from '@/lib/period';
import { useApiClient } from '@/stores/account-context';

const CENTRE_QUERY_KEY = ['own-centre'];

export function useCentre(centreId: string): UseQueryResult<Centre> {
  const client = useApiClient();
  return useQuery({ queryKey: CENTRE_QUERY_KEY, queryFn: () => getCentre(client, centreId) });
}

/** The mutation's variable is the new value of `is_accepting_jobs`. */
export function useIntakeUpdate(centreId: string): UseMutationResult<Centre, Error, boolean> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (is_accepting_jobs: boolean) =>
      setCentreIntake(client, centreId, { is_accepting_jobs }),
    async onSuccess(centre) {
      await queryClient.cancelQueries({ queryKey: CENTRE_QUERY_KEY });
      queryClient.setQueryData(CENTRE_QUERY_KEY, centre);
    },
  });
}

/** The server limits a centre_manager's figures to that manager's centre. */
export function useCentreFigures(period: Period): UseQueryResult<Analytics> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['centre-figures', period],
    queryFn: () => getAnalytics(client, { date_from: getPeriodStart(period) }),
  });
}
