import {
  getNotificationCounts,
  listNotifications,
  markAllNotificationsRead,
  markJobNotificationsRead,
  markNotificationRead,
} from '@sootline/api-client';
import type { Notification } from '@sootline/api-client';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';
import { useIsFocused, useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useApiClient } from '@/stores/account-context';
import { usePollInterval } from '@/stores/live-updates-context';
import { notificationKeys } from '@/stores/notification-keys';

/** `data` holds the rows of every loaded page, newest first. */
export function useNotificationList(): UseInfiniteQueryResult<Notification[]> {
  const client = useApiClient();
  return useInfiniteQuery({
    queryKey: notificationKeys.list,
    queryFn: ({ pageParam }) => listNotifications(client, { cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: (data) => data.pages.flatMap((page) => page.results),
    refetchInterval: usePollInterval(),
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

export function useMarkAllRead(): UseMutationResult<void, Error, void> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => markAllNotificationsRead(client),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: notificationKeys.all }),
  });
}

/** Mark the job's notifications as read while its screen is focused, new arrivals included. */
export function useMarkJobNotificationsRead(jobId: string): void {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const unreadCount = useUnreadCount();
  const { mutate: markRead } = useMutation({
    mutationFn: (id: string) => markJobNotificationsRead(client, id),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: notificationKeys.all }),
  });

  useEffect(() => {
    if (isFocused && unreadCount) markRead(jobId);
  }, [isFocused, unreadCount, jobId, markRead]);
}

type OpenedNotification = Pick<Notification, 'id' | 'job_id'> & { kind: string };

/** Return a function that opens a notification's subject. Offline, the notification stays unread. */
export function useOpenNotification(): (notification: OpenedNotification) => void {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const router = useRouter();
  const { mutate: markRead } = useMutation({
    mutationFn: (id: string) => markNotificationRead(client, id),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: notificationKeys.all }),
  });

  return ({ id, job_id: jobId, kind }) => {
    markRead(id);
    // `navigate` would reuse an open job's screen, with whatever was typed there, for another job.
    if (jobId === null) router.navigate('/');
    else if (kind === 'job_commented') router.push(`/jobs/${jobId}/comments`);
    else router.push(`/jobs/${jobId}`);
  };
}
