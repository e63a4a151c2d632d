import type { ApiClient } from '../../client';
import type { ListVehiclesData, PaginatedVehicleList } from '../../generated';

export async function listVehicles(
  client: ApiClient,
  query?: ListVehiclesData['query'],
): Promise<PaginatedVehicleList> {
  const { data } = await client.get<PaginatedVehicleList>('/vehicles', { params: query });
  return data;
}
