import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useOpenNotification, useUnreadCount } from '@/hooks/notification-queries';
import type { PushMessage } from '@/notifications/push-adapter';
import { useServices } from '@/services/services-context';
import { invalidateForEvent } from '@/stores/query-cache/live-event-invalidation';
import { usePushService } from '@/stores/push-context';

/**
 * Refetch what a push concerns, open what is tapped, and show the unread count on the app's icon.
 * The account's navigator calls this, so a tap waits for the router and for sign-in.
 */
export function usePushMessages(): void {
  const { push } = useServices();
  const pushService = usePushService();
  const queryClient = useQueryClient();
  const openNotification = useOpenNotification();
  const unreadCount = useUnreadCount();

  const handleMessage = useEffectEvent(({ job_id }: PushMessage) => {
    invalidateForEvent(queryClient, { type: 'notifications.changed' });
    invalidateForEvent(
      queryClient,
      job_id === null ? { type: 'account.changed' } : { type: 'job.changed', job_id },
    );
  });

  const handleTap = useEffectEvent(({ notification_id, job_id, kind }: PushMessage) =>
    openNotification({ id: notification_id, job_id, kind }),
  );

  useEffect(() => pushService.onMessage((message) => handleMessage(message)), [pushService]);
  useEffect(() => pushService.onTap((message) => handleTap(message)), [pushService]);

  useEffect(() => {
    if (unreadCount !== undefined) void push.setBadgeCount(unreadCount);
  }, [push, unreadCount]);
}
