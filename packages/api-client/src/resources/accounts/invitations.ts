import type { ApiClient } from '../../client';
import type {
  Invitation,
  InvitationAcceptanceRequest,
  InvitationInputRequest,
  InvitationPreview,
  MailedCodeRequest,
  PaginatedInvitationList,
  TokenPair,
} from '../../generated';

export async function listInvitations(
  client: ApiClient,
  organisationId: string,
): Promise<PaginatedInvitationList> {
  const { data } = await client.get<PaginatedInvitationList>(
    `/organisations/${organisationId}/invitations`,
  );
  return data;
}

/** Inviting an address again mails a new code and revokes the earlier one. */
export async function inviteColleague(
  client: ApiClient,
  organisationId: string,
  body: InvitationInputRequest,
): Promise<Invitation> {
  const { data } = await client.post<Invitation>(
    `/organisations/${organisationId}/invitations`,
    body,
  );
  return data;
}

export async function withdrawInvitation(
  client: ApiClient,
  organisationId: string,
  invitationId: string,
): Promise<void> {
  await client.delete(`/organisations/${organisationId}/invitations/${invitationId}`);
}

/** Checks the code without using it. */
export async function previewInvitation(
  client: ApiClient,
  body: MailedCodeRequest,
): Promise<InvitationPreview> {
  const { data } = await client.post<InvitationPreview>('/auth/preview-invitation', body);
  return data;
}

export async function acceptInvitation(
  client: ApiClient,
  body: InvitationAcceptanceRequest,
): Promise<TokenPair> {
  const { data } = await client.post<TokenPair>('/auth/accept-invitation', body);
  return data;
}
