import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PagedList } from '@/components/paged-list';
import { Button, EmptyState, Screen, showToast } from '@/components/ui';
import {
  useMarkAllRead,
  useNotificationList,
  useOpenNotification,
  useUnreadCount,
} from '@/hooks/notification-queries';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsPushDenied } from '@/hooks/use-push-permission';
import { formatBadgeCount } from '@/lib/format';
import { getErrorMessage } from '@/localization';
import { notificationKeys } from '@/stores/query-cache/notification-keys';
import { spacing } from '@/theme';

import { NotificationCard } from './notification-card';
import { PushDeniedNotice } from './push-denied-notice';

export function UpdatesScreen(): ReactElement {
  const { t } = useTranslation('updates');
  const queryClient = useQueryClient();
  const query = useNotificationList();
  const unreadCount = useUnreadCount();
  const openNotification = useOpenNotification();
  const isPushDenied = useIsPushDenied();

  function getSubtitle(): string | undefined {
    if (unreadCount === undefined) return undefined;
    if (unreadCount === 0) return t('allRead');
    return t('unreadCount', { unreadCount: formatBadgeCount(unreadCount) });
  }

  return (
    <Screen
      title={t('title')}
      subtitle={getSubtitle()}
      headerAccessory={Boolean(unreadCount) && query.data && <MarkAllReadButton />}
      hasLargeTitle
      isTab
      isScrollable={false}
    >
      <PagedList
        query={query}
        getKey={(notification) => notification.id}
        renderRow={(notification) => (
          <NotificationCard
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        onRefresh={() => queryClient.invalidateQueries({ queryKey: notificationKeys.all })}
        failureTitles={{
          load: t('loadFailed'),
          refresh: t('refreshFailed'),
          nextPage: t('nextPageFailed'),
        }}
        emptyState={
          <EmptyState icon="notifications" title={t('empty.title')} message={t('empty.message')} />
        }
        header={
          isPushDenied && (
            <View style={{ paddingBottom: spacing.md }}>
              <PushDeniedNotice />
            </View>
          )
        }
      />
    </Screen>
  );
}

function MarkAllReadButton(): ReactElement {
  const { t } = useTranslation('updates');
  const isOnline = useIsOnline();
  const markAllRead = useMarkAllRead();

  // The button is gone when this resolves, and `mutate` would then skip its callbacks.
  function handlePress(): void {
    markAllRead.mutateAsync().then(
      () => showToast(t('markedAllRead')),
      (error: unknown) => showToast(getErrorMessage(error), 'error'),
    );
  }

  return (
    <Button
      label={t('markAllRead')}
      variant="text"
      isBusy={markAllRead.isPending}
      isDisabled={!isOnline}
      onPress={handlePress}
    />
  );
}
