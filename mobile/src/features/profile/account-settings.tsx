import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, ListRow, Screen, useGoBack } from '@/components/ui';
import { useCurrentUser } from '@/hooks/use-current-user';
import { LANGUAGE_NAMES } from '@/localization';
import { useLanguage } from '@/stores/language-context';

export function AccountSettingsCard(): ReactElement {
  const { t } = useTranslation(['profile', 'language']);
  const router = useRouter();
  const { role } = useCurrentUser();
  const language = useLanguage((state) => state.language);

  return (
    <Card>
      <ListRow
        icon="language"
        title={t('language:title')}
        subtitle={LANGUAGE_NAMES[language]}
        onPress={() => router.push('/language')}
      />
      <Divider />
      <ListRow
        icon="notifications"
        title={t('notifications')}
        onPress={() => router.push('/profile/notifications')}
      />
      <Divider />
      <ListRow
        icon="key"
        title={t('password.title')}
        onPress={() => router.push('/profile/password')}
      />
      {role === 'oem' && (
        <>
          <Divider />
          <ListRow
            icon="delete"
            iconColor="danger"
            title={t('deletion.title')}
            onPress={() => router.push('/profile/delete')}
          />
        </>
      )}
    </Card>
  );
}

/** For an organisation that awaits approval, and so has no Profile tab. */
export function AccountSettingsScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const goBack = useGoBack();
  const { email } = useCurrentUser();

  return (
    <Screen title={t('approval.settings')} subtitle={email} onBack={goBack}>
      <AccountSettingsCard />
    </Screen>
  );
}
