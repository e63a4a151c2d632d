import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/ui';
import { useUnreadCount } from '@/hooks/notification-queries';
import { isAwaitingApproval, useCurrentUser } from '@/hooks/use-current-user';

import { renderLanguageLayout } from './language-layout';

const TAB_ICONS = {
  index: 'jobs',
  filters: 'history',
  updates: 'notifications',
  profile: 'profile',
} as const;

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const unreadCount = useUnreadCount();
  const hasTabs = !isAwaitingApproval(user);
  const homeTab = user.role === 'oem' ? 'jobs' : 'queue';

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={renderLanguageLayout}
      tabBar={(props) => hasTabs && <TabBar {...props} icons={TAB_ICONS} />}
    >
      <Tabs.Screen name="index" options={{ title: t(`tabs.${homeTab}`) }} />
      <Tabs.Protected guard={hasTabs}>
        <Tabs.Screen name="filters" options={{ title: t('tabs.filters') }} />
        <Tabs.Screen
          name="updates"
          options={{ title: t('tabs.updates'), tabBarBadge: unreadCount }}
        />
        <Tabs.Screen name="profile" options={{ title: t('tabs.profile') }} />
      </Tabs.Protected>
    </Tabs>
  );
}
