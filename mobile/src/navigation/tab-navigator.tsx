import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/ui';
import { isAwaitingApproval, useCurrentUser } from '@/hooks/use-current-user';

export function TabNavigator(): ReactElement {
  const { t } = useTranslation('profile');
  const user = useCurrentUser();
  const hasTabs = !isAwaitingApproval(user);
  const homeTab = user.role === 'oem' ? 'jobs' : 'queue';

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) =>
        hasTabs && <TabBar {...props} icons={{ index: 'jobs', profile: 'profile' }} />
      }
    >
      <Tabs.Screen name="index" options={{ title: t(`tabs.${homeTab}`) }} />
      <Tabs.Protected guard={hasTabs}>
        <Tabs.Screen name="profile" options={{ title: t('title') }} />
      </Tabs.Protected>
    </Tabs>
  );
}
