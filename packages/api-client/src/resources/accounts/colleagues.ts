import type { ApiClient } from '../../client';
import type {
  OrganisationUser,
  OwnershipTransferRequest,
  PaginatedOrganisationUserList,
} from '../../generated';

export async function listOrganisationUsers(
  client: ApiClient,
  organisationId: string,
): Promise<PaginatedOrganisationUserList> {
  const { data } = await client.get<PaginatedOrganisationUserList>(
    `/organisations/${organisationId}/users`,
  );
  return data;
}

export async function removeColleague(
  client: ApiClient,
  organisationId: string,
  userId: string,
): Promise<void> {
  await client.delete(`/organisations/${organisationId}/users/${userId}`);
}

/** Resolves with the new owner. */
export async function transferOwnership(
  client: ApiClient,
  organisationId: string,
  body: OwnershipTransferRequest,
): Promise<OrganisationUser> {
  const { data } = await client.post<OrganisationUser>(
    `/organisations/${organisationId}/transfer-ownership`,
    body,
  );
  return data;
}
