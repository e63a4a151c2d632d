import {
  getCommentNotificationCounts,
  getNotificationCounts,
  listNotifications,
  markAllNotificationsRead,
  markCommentNotificationsRead,
  markJobNotificationsRead,
  markNotificationRead,
} from '@sootline/api-client';
import type { ApiClient, JobDetail, Notification } from '@sootline/api-client';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';
import { useIsFocused, useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useApiClient } from '@/stores/account-context';
import { usePollInterval } from '@/stores/live-updates-context';
import { notificationKeys } from '@/stores/query-cache/notification-keys';

import { usePagedQuery } from './use-paged-query';

/** `data` is newest first. */
export function useNotificationList(): UseInfiniteQueryResult<Notification[]> {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: notificationKeys.list,
    fetchPage: (cursor) => listNotifications(client, { cursor }),
  });
}

/** The server stops counting at 100. */
export function useUnreadCount(): number | undefined {
  const client = useApiClient();
  return useQuery({
    queryKey: notificationKeys.counts,
    queryFn: () => getNotificationCounts(client),
    refetchInterval: usePollInterval(),
  }).data?.unread;
}

function useMarkRead<Variables = void>(
  sendRequest: (client: ApiClient, variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(client, variables),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: notificationKeys.all }),
  });
}

export function useMarkAllRead(): UseMutationResult<void, Error, void> {
  return useMarkRead(markAllNotificationsRead);
}

/** Mark the job's notifications as read while its screen is focused, new arrivals included. */
export function useMarkJobNotificationsRead({ id: jobId, updated_at: updatedAt }: JobDetail): void {
  const isFocused = useIsFocused();
  const unreadCount = useUnreadCount();
  const { mutate: markRead } = useMarkRead(markJobNotificationsRead);

  // `unreadCount` alone can stay the same: when an arrival follows a read, and at its limit.
  useEffect(() => {
    if (isFocused && unreadCount) markRead(jobId);
  }, [isFocused, unreadCount, jobId, updatedAt, markRead]);
}

function buildCommentCountsQuery(client: ApiClient) {
  return queryOptions({
    queryKey: notificationKeys.commentCounts,
    queryFn: () => getCommentNotificationCounts(client),
  });
}

/** Keep the unread comment counts of all jobs current, without re-rendering the caller. */
export function useSyncCommentCounts(): void {
  useQuery({
    ...buildCommentCountsQuery(useApiClient()),
    refetchInterval: usePollInterval(),
    notifyOnChangeProps: [],
  });
}

/** Read what `useSyncCommentCounts` fetches, so that a list's rows send no requests of their own. */
export function useCachedUnreadCommentCount(jobId: string): number {
  const { data } = useQuery({
    ...buildCommentCountsQuery(useApiClient()),
    enabled: false,
    select: (counts) => counts.unread_by_job_id[jobId] ?? 0,
  });
  return data ?? 0;
}

/** A comment is unread while the user's notification of it is. */
export function useUnreadCommentCount(jobId: string): number {
  useSyncCommentCounts();
  return useCachedUnreadCommentCount(jobId);
}

/** Mark the job's comments as read while the focused screen shows them, new arrivals included. */
export function useMarkCommentsRead(jobId: string, { areShown }: { areShown: boolean }): void {
  const isFocused = useIsFocused();
  const unreadCount = useUnreadCommentCount(jobId);
  const { mutate: markRead } = useMarkRead(markCommentNotificationsRead);

  useEffect(() => {
    if (isFocused && areShown && unreadCount > 0) markRead(jobId);
  }, [isFocused, areShown, unreadCount, jobId, markRead]);
}

type OpenedNotification = Pick<Notification, 'id' | 'job_id'> & { kind: string };

/** Return a function that opens a notification's subject. Offline, the notification stays unread. */
export function useOpenNotification(): (notification: OpenedNotification) => void {
  const router = useRouter();
  const { mutate: markRead } = useMarkRead(markNotificationRead);

  return ({ id, job_id: jobId, kind }) => {
    markRead(id);
    // `navigate` would reuse an open job's screen, with whatever was typed there, for another job.
    if (jobId === null) router.navigate('/');
    else if (kind === 'job_commented') router.push(`/jobs/${jobId}/comments`);
    else router.push(`/jobs/${jobId}`);
  };
}
