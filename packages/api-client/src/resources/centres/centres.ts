import type { ApiClient } from '../../client';
import type {
  Centre,
  CentreInputRequest,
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
