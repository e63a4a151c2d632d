import type { ApiClient } from '../../client';
import type { ListAuditEntriesData, PaginatedAuditEntryList } from '../../generated';

export async function listAuditEntries(
  client: ApiClient,
  query?: ListAuditEntriesData['query'],
): Promise<PaginatedAuditEntryList> {
  const { data } = await client.get<PaginatedAuditEntryList>('/audit-entries', { params: query });
  return data;
}
