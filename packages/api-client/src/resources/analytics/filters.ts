import type { ApiClient } from '../../client';
import type {
  CleaningInterval,
  FilterHistory,
  ListFiltersData,
  PaginatedFilterSummaryList,
  PatchedCleaningIntervalRequest,
} from '../../generated';

export type FilterListQuery = NonNullable<ListFiltersData['query']>;

export async function listFilters(
  client: ApiClient,
  query?: FilterListQuery,
): Promise<PaginatedFilterSummaryList> {
  const { data } = await client.get<PaginatedFilterSummaryList>('/filters', { params: query });
  return data;
}

export async function getFilterHistory(client: ApiClient, serial: string): Promise<FilterHistory> {
  const { data } = await client.get<FilterHistory>(`/filters/${encodeURIComponent(serial)}`);
  return data;
}

export async function getCleaningInterval(client: ApiClient): Promise<CleaningInterval> {
  const { data } = await client.get<CleaningInterval>('/cleaning-interval');
  return data;
}

export async function updateCleaningInterval(
  client: ApiClient,
  changes: PatchedCleaningIntervalRequest,
): Promise<CleaningInterval> {
  const { data } = await client.patch<CleaningInterval>('/cleaning-interval', changes);
  return data;
}
