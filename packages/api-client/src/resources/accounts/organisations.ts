import type { ApiClient } from '../../client';
import type {
  ListOrganisationsData,
  Organisation,
  OrganisationApprovalRequest,
  OrganisationCounts,
  OrganisationReview,
  PaginatedOrganisationReviewList,
  PatchedOrganisationInputRequest,
  ReasonRequest,
} from '../../generated';

export async function listOrganisations(
  client: ApiClient,
  query?: ListOrganisationsData['query'],
): Promise<PaginatedOrganisationReviewList> {
  const { data } = await client.get<PaginatedOrganisationReviewList>('/organisations', {
    params: query,
  });
  return data;
}

export async function getOrganisation(
  client: ApiClient,
  organisationId: string,
): Promise<OrganisationReview> {
  const { data } = await client.get<OrganisationReview>(`/organisations/${organisationId}`);
  return data;
}

export async function getOrganisationCounts(client: ApiClient): Promise<OrganisationCounts> {
  const { data } = await client.get<OrganisationCounts>('/organisations/counts');
  return data;
}

export async function approveOrganisation(
  client: ApiClient,
  organisationId: string,
  body: OrganisationApprovalRequest,
): Promise<Organisation> {
  const { data } = await client.post<Organisation>(
    `/organisations/${organisationId}/approve`,
    body,
  );
  return data;
}

export async function rejectOrganisation(
  client: ApiClient,
  organisationId: string,
  body: ReasonRequest,
): Promise<Organisation> {
  const { data } = await client.post<Organisation>(`/organisations/${organisationId}/reject`, body);
  return data;
}

export async function revokeOrganisationApproval(
  client: ApiClient,
  organisationId: string,
  body: ReasonRequest,
): Promise<Organisation> {
  const { data } = await client.post<Organisation>(`/organisations/${organisationId}/revoke`, body);
  return data;
}

export async function updateOrganisation(
  client: ApiClient,
  organisationId: string,
  body: PatchedOrganisationInputRequest,
): Promise<Organisation> {
  const { data } = await client.patch<Organisation>(`/organisations/${organisationId}`, body);
  return data;
}

export async function resubmitOrganisation(
  client: ApiClient,
  organisationId: string,
): Promise<Organisation> {
  const { data } = await client.post<Organisation>(`/organisations/${organisationId}/resubmit`);
  return data;
}
