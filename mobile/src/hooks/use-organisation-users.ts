import { listOrganisationUsers } from '@sootline/api-client';
import type { OrganisationUser } from '@sootline/api-client';
import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/stores/account-context';

import { useCurrentOrganisation } from './use-current-user';

export const ORGANISATION_QUERY_KEY = ['organisation'];

/** `data` lists the owner first, and includes the current user. */
export function useOrganisationUsers(): UseQueryResult<OrganisationUser[]> {
  const client = useApiClient();
  const { id } = useCurrentOrganisation();
  return useQuery({
    queryKey: [...ORGANISATION_QUERY_KEY, 'users'],
    queryFn: async () => (await listOrganisationUsers(client, id)).results,
  });
}
