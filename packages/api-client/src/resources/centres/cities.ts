import type { ApiClient } from '../../client';
import type { ListCitiesData, PaginatedCityList } from '../../generated';

export async function listCities(
  client: ApiClient,
  query?: ListCitiesData['query'],
): Promise<PaginatedCityList> {
  const { data } = await client.get<PaginatedCityList>('/cities', { params: query });
  return data;
}
