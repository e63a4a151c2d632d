import type { ApiClient } from '../../client';
import { hasErrorStatus } from '../../errors';
import type {
  CleaningInterval,
  FilterHistory,
  FilterRecord,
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

/** Return the records of `getFilterHistory`, or none when `serial` has no history (404). */
export async function listFilterRecords(
  client: ApiClient,
  serial: string,
): Promise<FilterRecord[]> {
  try {
    return (await getFilterHistory(client, serial)).records;
  } catch (error) {
    if (hasErrorStatus(error, 404)) return [];
    throw error;
  }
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
