import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { componentStyles, MAX_FIXED_FONT_SCALE, spacing } from '@/theme';

import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';
import { MaxFontScaleContext } from './use-font-scale';

export type ScreenHeaderProps = {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  headerAccessory?: ReactNode;
  hasLargeTitle?: boolean;
};

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  headerAccessory,
  hasLargeTitle = false,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
      <Row gap="md" style={styles.header}>
        {onBack && <IconButton icon="back" label={t('actions.back')} onPress={onBack} />}
        <Row justify="space-between" wrap style={styles.content}>
          <View style={styles.titles}>
            <Text variant={hasLargeTitle ? 'display' : 'heading'} role="heading" numberOfLines={2}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </View>
          {headerAccessory}
        </Row>
      </Row>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: { ...componentStyles.content, paddingTop: spacing.sm, paddingBottom: spacing.md },
  content: { flex: 1 },
  titles: { flexShrink: 1 },
});
