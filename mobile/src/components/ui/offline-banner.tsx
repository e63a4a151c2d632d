import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useLastSyncTime } from '@/hooks/use-last-sync-time';
import { formatRecentTime } from '@/lib/format';
import { colors, componentStyles, MAX_FIXED_FONT_SCALE, spacing } from '@/theme';

import { Icon } from './icon';
import { Row } from './layout';
import { motion } from './motion';
import { Text } from './text';

export function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const lastSyncTime = useLastSyncTime();

  return (
    <Animated.View
      entering={motion.fadeIn}
      accessible
      role="status"
      aria-live="polite"
      style={styles.banner}
    >
      <Row justify="space-between" wrap style={componentStyles.content}>
        <Row>
          <Icon name="offline" size={20} color="onInverse" />
          <Text variant="label" color="onInverse" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {t('offline.title')}
          </Text>
        </Row>
        {lastSyncTime !== null && (
          <Text variant="caption" color="onInverse" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {t('offline.lastSync', {
              time: formatRecentTime(new Date(lastSyncTime).toISOString()),
            })}
          </Text>
        )}
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: spacing.sm, backgroundColor: colors.inverse },
});
