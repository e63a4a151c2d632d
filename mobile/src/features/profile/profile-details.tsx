import type { Me } from '@sootline/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { colors, radii, sizes } from '@/theme';

export function ProfileIdentity({ user }: { user: Me }): ReactElement {
  const { t } = useTranslation(['common', 'profile']);

  return (
    <Row gap="md">
      <View style={styles.avatar}>
        <Icon name="profile" size={28} />
      </View>
      <View style={styles.name}>
        <Text variant="title">{user.name}</Text>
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
  avatar: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentSoft,
  },
  name: { flex: 1 },
});
