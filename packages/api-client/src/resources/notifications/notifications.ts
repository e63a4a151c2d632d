import type { ApiClient } from '../../client';
import type {
  CommentNotificationCounts,
  ListNotificationsData,
  NotificationCounts,
  NotificationPreferences,
  PaginatedNotificationList,
  PatchedNotificationPreferencesRequest,
} from '../../generated';

export type NotificationListQuery = NonNullable<ListNotificationsData['query']>;

export async function listNotifications(
  client: ApiClient,
  query?: NotificationListQuery,
): Promise<PaginatedNotificationList> {
  const { data } = await client.get<PaginatedNotificationList>('/notifications', { params: query });
  return data;
}

export async function getNotificationCounts(client: ApiClient): Promise<NotificationCounts> {
  const { data } = await client.get<NotificationCounts>('/notifications/counts');
  return data;
}

export async function markNotificationRead(
  client: ApiClient,
  notificationId: string,
): Promise<void> {
  await client.post(`/notifications/${notificationId}/read`);
}

export async function markAllNotificationsRead(client: ApiClient): Promise<void> {
  await client.post('/notifications/read-all');
}

export async function markJobNotificationsRead(client: ApiClient, jobId: string): Promise<void> {
  await client.post('/notifications/read-job', { job_id: jobId });
}

export async function getCommentNotificationCounts(
  client: ApiClient,
): Promise<CommentNotificationCounts> {
  const { data } = await client.get<CommentNotificationCounts>('/notifications/comment-counts');
  return data;
}

export async function markCommentNotificationsRead(
  client: ApiClient,
  jobId: string,
): Promise<void> {
  await client.post('/notifications/read-comments', { job_id: jobId });
}

export async function getNotificationPreferences(
  client: ApiClient,
): Promise<NotificationPreferences> {
  const { data } = await client.get<NotificationPreferences>('/notification-preferences');
  return data;
}

export async function updateNotificationPreferences(
  client: ApiClient,
  body: PatchedNotificationPreferencesRequest,
): Promise<NotificationPreferences> {
  const { data } = await client.patch<NotificationPreferences>('/notification-preferences', body);
  return data;
}
