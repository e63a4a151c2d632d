import { formatPhone } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutButton } from '@/components/account/sign-out-button';
import { Card, Chip, Divider, ListRow, Screen, Text } from '@/components/ui';
import { APP_VERSION } from '@/config/app-version';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useUserQuery } from '@/hooks/use-user-query';

import { AccountSettingsCard } from './account-settings';
import { ProfileDetail, ProfileIdentity } from './profile-details';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'auth', 'centre', 'colleagues', 'states']);
  const router = useRouter();
  const user = useCurrentUser();
  const { refetch } = useUserQuery();
  const { organisation, centre } = user;

  return (
    <Screen title={t('title')} hasLargeTitle isTab onRefresh={refetch}>
      <Card>
        <ProfileIdentity user={user} />
        <ProfileDetail label={t('auth:fields.email')} value={user.email} />
        <ProfileDetail label={t('auth:fields.phone')} value={formatPhone(user.phone)} />
        <Divider />
        <ListRow
          icon="edit"
          title={t('contact.edit')}
          onPress={() => router.push('/profile/contact')}
        />
      </Card>
      {organisation && (
        <Card title={organisation.name} accessory={<Chip tone="success" label={t('approved')} />}>
          <ProfileDetail label={t('auth:fields.gstin')} value={organisation.gstin} />
          <ProfileDetail
            label={t('auth:fields.address')}
            value={`${organisation.address}\n${t(`states:${organisation.state_code}`)}`}
          />
          {user.is_owner ? (
            <>
              <Divider />
              <ListRow
                icon="edit"
                title={t('company.edit')}
                onPress={() => router.push('/profile/company')}
              />
            </>
          ) : (
            <Text variant="caption" color="textSecondary">
              {t('company.ownerOnly')}
            </Text>
          )}
          <Divider />
          <ListRow
            icon="people"
            title={t('colleagues:title')}
            onPress={() => router.push('/colleagues')}
          />
        </Card>
      )}
      {centre && (
        <Card title={t('centre')}>
          <ListRow icon="centre" title={centre.name} subtitle={centre.city} />
          {user.role === 'centre_manager' && (
            <>
              <Divider />
              <ListRow
                icon="chart"
                title={t('centre:link')}
                subtitle={t('centre:linkDetail')}
                onPress={() => router.push('/centre')}
              />
            </>
          )}
        </Card>
      )}
      <AccountSettingsCard />
      <SignOutButton variant="secondary" />
      <Text variant="caption" color="textSecondary" align="center" selectable>
        {t('version', { version: APP_VERSION })}
      </Text>
    </Screen>
  );
}
