import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, OfflineBanner, Row, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { colors, MAX_FIXED_FONT_SCALE, spacing } from '@/theme';

import { PhotoPager, type PhotoPagerProps } from './photo-pager';

interface PhotoViewerProps extends PhotoPagerProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Icon buttons opposite the title. */
  actions?: ReactNode;
  /** Stands under the photos, and covers the bottom inset. */
  footer?: ReactNode;
}

/** Shows photos on the whole screen, with pinch, double tap and swipe. */
export function PhotoViewer({
  title,
  subtitle,
  onClose,
  actions,
  footer,
  ...pagerProps
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();

  return (
    <View
      style={[styles.viewer, { paddingTop: insets.top, paddingBottom: footer ? 0 : insets.bottom }]}
    >
      <StatusBar style="light" />
      {!isOnline && <OfflineBanner />}
      <Row gap="xs" style={styles.bar}>
        <IconButton
          variant="plain"
          color="onInverse"
          icon="close"
          label={t('actions.close')}
          onPress={onClose}
        />
        <View style={styles.titles}>
          <Text
            variant="heading"
            color="onInverse"
            role="heading"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="onInverse" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </Row>
      <PhotoPager {...pagerProps} />
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.viewerBackground },
  bar: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  titles: { flex: 1 },
});
