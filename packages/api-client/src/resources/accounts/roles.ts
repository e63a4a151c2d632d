import type { ApiClient } from '../../client';
import type { PaginatedRoleSummaryList } from '../../generated';

export async function listRoles(client: ApiClient): Promise<PaginatedRoleSummaryList> {
  const { data } = await client.get<PaginatedRoleSummaryList>('/roles');
  return data;
}
