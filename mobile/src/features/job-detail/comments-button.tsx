import type { JobDetail } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { formatBadgeCount } from '@/lib/format';
import { colors, radii, spacing } from '@/theme';

export function CommentsButton({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation('job-detail');
  const router = useRouter();
  const count = job.comment_count;

  return (
    <View>
      <IconButton
        icon="message"
        color="contact"
        label={count > 0 ? t('comments.openWithCount', { count }) : t('comments.open')}
        onPress={() => router.push(`/jobs/${job.id}/comments`)}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={1.3}>
            {formatBadgeCount(count)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.contact,
    pointerEvents: 'none',
  },
});
