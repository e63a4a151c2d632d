import { listCentres, listRoles, type ApiClient } from '@sootline/api-client';
import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/stores/api-context';

export type SetupStep = 'centre' | 'staff' | 'done';

/** Return the next step of a new installation. It is undefined while loading and after a failure. */
export function useSetupStep(): SetupStep | undefined {
  const client = useApiClient();
  return useQuery({
    queryKey: ['setup-step'],
    queryFn: () => fetchSetupStep(client),
    // Every write refetches the active queries, which a working installation need not pay for.
    staleTime: ({ state }) => (state.data === 'done' ? 'static' : 0),
  }).data;
}

async function fetchSetupStep(client: ApiClient): Promise<SetupStep> {
  const roles = await listRoles(client);
  // Staff always belong to a centre.
  if (roles.results.some(({ role, holder_count }) => role !== 'admin' && holder_count > 0)) {
    return 'done';
  }
  const centres = await listCentres(client, { is_active: true, page_size: 1 });
  return centres.results.length > 0 ? 'staff' : 'centre';
}
