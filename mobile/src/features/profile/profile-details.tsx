import type { Me } from '@sootline/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/account/avatar';
import { Row, Text, useIsLargeText } from '@/components/ui';

export function ProfileIdentity({ user }: { user: Me }): ReactElement {
  const { t } = useTranslation(['common', 'profile']);
  const isLargeText = useIsLargeText();

  return (
    <Row gap="md">
      {!isLargeText && <Avatar name={user.name} size="large" />}
      <View style={styles.name}>
        <Text variant={isLargeText ? 'heading' : 'title'}>{user.name}</Text>
        <Text variant="caption" color="textSecondary">
          {user.is_owner ? t('profile:owner') : t(`role.${user.role}`)}
        </Text>
      </View>
    </Row>
  );
}

export function ProfileDetail({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
