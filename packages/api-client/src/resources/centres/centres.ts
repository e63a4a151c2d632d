import type { ApiClient } from '../../client';
import type {
  Centre,
  CentreInputRequest,
  CentreIntakeRequest,
  DeactivationPreview,
  ListCentresData,
  PaginatedCentreList,
  PatchedCentreInputRequest,
} from '../../generated';

export async function listCentres(
  client: ApiClient,
  query?: ListCentresData['query'],
): Promise<PaginatedCentreList> {
  const { data } = await client.get<PaginatedCentreList>('/centres', { params: query });
  return data;
}

export async function getCentre(client: ApiClient, centreId: string): Promise<Centre> {
  const { data } = await client.get<Centre>(`/centres/${centreId}`);
  return data;
}

export async function createCentre(client: ApiClient, body: CentreInputRequest): Promise<Centre> {
  const { data } = await client.post<Centre>('/centres', body);
  return data;
}

export async function updateCentre(
  client: ApiClient,
  centreId: string,
  body: PatchedCentreInputRequest,
): Promise<Centre> {
  const { data } = await client.patch<Centre>(`/centres/${centreId}`, body);
  return data;
}

export async function setCentreIntake(
  client: ApiClient,
  centreId: string,
  body: CentreIntakeRequest,
): Promise<Centre> {
  const { data } = await client.post<Centre>(`/centres/${centreId}/intake`, body);
  return data;
}

export async function previewCentreDeactivation(
  client: ApiClient,
  centreId: string,
): Promise<DeactivationPreview> {
  const { data } = await client.get<DeactivationPreview>(
    `/centres/${centreId}/deactivation-preview`,
  );
  return data;
}
