import type { ApiClient } from '../../client';
import type { Analytics, GetAnalyticsData } from '../../generated';

export type AnalyticsQuery = NonNullable<GetAnalyticsData['query']>;

export async function getAnalytics(client: ApiClient, query?: AnalyticsQuery): Promise<Analytics> {
  const { data } = await client.get<Analytics>('/analytics', { params: query });
  return data;
}
