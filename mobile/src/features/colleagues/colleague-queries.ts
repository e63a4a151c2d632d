import { inviteColleague, listInvitations } from '@sootline/api-client';
import type { ApiClient, Invitation } from '@sootline/api-client';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useCurrentOrganisation, useCurrentUser } from '@/hooks/use-current-user';
import { ORGANISATION_QUERY_KEY } from '@/hooks/use-organisation-users';
import { useApiClient } from '@/stores/account-context';

export type OrganisationWrite<Variables = void> = (
  client: ApiClient,
  organisationId: string,
  variables: Variables,
) => Promise<unknown>;

export function useInvitations(): UseQueryResult<Invitation[]> {
  const client = useApiClient();
  const { is_owner } = useCurrentUser();
  const { id } = useCurrentOrganisation();
  return useQuery({
    queryKey: [...ORGANISATION_QUERY_KEY, 'invitations'],
    queryFn: async () => (await listInvitations(client, id)).results,
    enabled: is_owner,
  });
}

/** Refetch the users and invitations after `sendWrite`, also when a stale list made it fail. */
export function useOrganisationWrite<Variables = void>(
  sendWrite: OrganisationWrite<Variables>,
): UseMutationResult<unknown, Error, Variables> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { id } = useCurrentOrganisation();
  return useMutation({
    mutationFn: (variables: Variables) => sendWrite(client, id, variables),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ORGANISATION_QUERY_KEY }),
  });
}

/** The mutation's variable is the e-mail address. Inviting it again replaces its code. */
export function useInvite(): UseMutationResult<unknown, Error, string> {
  const { t } = useTranslation('colleagues');
  return useOrganisationWrite(async (client, organisationId, email: string) => {
    await inviteColleague(client, organisationId, { email });
    showToast(t('invite.sent', { email }));
  });
}
