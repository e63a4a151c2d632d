import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/localization';
import { colors, radii, spacing } from '@/theme';

import { Button, type ButtonProps } from './button';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  tone?: 'accent' | 'danger';
  action?: Omit<ButtonProps, 'style'>;
};

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={[styles.illustration, { backgroundColor: colors[`${tone}Soft`] }]}>
        <Icon name={icon} size={52} color={tone === 'danger' ? 'danger' : 'text'} />
      </View>
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

type FailedStateProps = { error: unknown; onRetry: () => void; title?: string };

export function FailedState({ error, onRetry, title }: FailedStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="warning"
      tone="danger"
      title={title ?? t('state.failed')}
      message={getErrorMessage(error)}
      action={{
        label: t('actions.retry'),
        icon: 'refresh',
        variant: 'secondary',
        onPress: onRetry,
      }}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, paddingTop: 48, paddingBottom: spacing.lg },
  illustration: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  message: { maxWidth: 320 },
  action: { minWidth: 200, marginTop: spacing.sm },
});
