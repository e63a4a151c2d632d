import type { Notification } from '@sootline/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Row, Text, Touchable, useIsLargeText } from '@/components/ui';
import { formatRelativeTime, joinDetails } from '@/lib/format';
import { colors, componentStyles, radii, spacing, tones } from '@/theme';

import { getNotificationContent } from './notification-content';

interface NotificationCardProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps): ReactElement {
  const { t } = useTranslation('updates');
  const { icon, tone, title, message, quote } = getNotificationContent(notification);
  const { foreground, background } = tones[tone];
  const isLargeText = useIsLargeText();
  const isUnread = notification.read_at === null;
  const time = formatRelativeTime(notification.created_at);

  return (
    <Touchable onPress={onPress} style={styles.card}>
      {!isLargeText && (
        <View style={[styles.icon, { backgroundColor: colors[background] }]}>
          <Icon name={icon} color={foreground} />
        </View>
      )}
      <Column gap="xs" style={styles.content}>
        <Row justify="space-between">
          <Text variant={isUnread ? 'heading' : 'label'}>{title}</Text>
          {isUnread && <View accessible role="img" aria-label={t('unread')} style={styles.dot} />}
        </Row>
        <Text variant="detail" color={isUnread ? 'text' : 'textSecondary'}>
          {message}
        </Text>
        {quote !== '' && (
          <View style={styles.quote}>
            <Text variant="detail" numberOfLines={3}>
              {quote}
            </Text>
          </View>
        )}
        <Text variant="caption" color="textSecondary">
          {joinDetails(notification.parameters.ticket_number, time)}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...componentStyles.card, flexDirection: 'row', alignItems: 'flex-start' },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  content: { flex: 1 },
  dot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.primary },
  quote: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
});
