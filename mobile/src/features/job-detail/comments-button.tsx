import type { JobDetail } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { useUnreadCommentCount } from '@/hooks/notification-queries';
import { formatBadgeCount } from '@/lib/format';
import { colors, radii, sizes, spacing } from '@/theme';

/** Its badge counts the unread comments or, when there are none, all comments. */
export function CommentsButton({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation('job-detail', { keyPrefix: 'comments' });
  const router = useRouter();
  const unreadCount = useUnreadCommentCount(job.id);
  const hasUnread = unreadCount > 0;
  const count = hasUnread ? unreadCount : job.comment_count;
  const countText = formatBadgeCount(count);

  return (
    <View>
      <IconButton
        icon="message"
        color="contact"
        label={count > 0 ? t(hasUnread ? 'openWithUnread' : 'openWithCount', { count }) : t('open')}
        onPress={() => router.push(`/jobs/${job.id}/comments`)}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badgeArea}>
          <View style={[styles.badge, hasUnread && styles.unreadBadge]}>
            <Text variant="badge" color={hasUnread ? 'onPrimary' : 'text'} allowFontScaling={false}>
              {hasUnread ? t('unreadBadge', { unreadCount: countText }) : countText}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Wider than the button, whose width would otherwise make a long badge wrap.
  badgeArea: {
    position: 'absolute',
    top: -spacing.sm,
    left: -sizes.touchTarget,
    right: -spacing.xs,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  badge: {
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.disabled,
  },
  unreadBadge: { backgroundColor: colors.danger },
});
