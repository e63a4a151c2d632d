import type { ApiClient } from '../../client';
import type {
  Analytics,
  GetAnalyticsData,
  ListCentreFiguresData,
  PaginatedCentreFiguresList,
} from '../../generated';

export type AnalyticsQuery = NonNullable<GetAnalyticsData['query']>;

export async function getAnalytics(client: ApiClient, query?: AnalyticsQuery): Promise<Analytics> {
  const { data } = await client.get<Analytics>('/analytics', { params: query });
  return data;
}

export async function listCentreFigures(
  client: ApiClient,
  query?: ListCentreFiguresData['query'],
): Promise<PaginatedCentreFiguresList> {
  const { data } = await client.get<PaginatedCentreFiguresList>('/analytics/centres', {
    params: query,
  });
  return data;
}
