import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_FIXED_FONT_SCALE, radii, sizes, spacing } from '@/theme';

import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Overlay } from './overlay';
import { Text } from './text';

export type SheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  description?: string;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Keeps the height constant while a search changes the content. */
  isFullHeight?: boolean;
  children?: ReactNode;
};

export function Sheet({
  isOpen,
  onClose,
  title,
  description,
  header,
  footer,
  isFullHeight = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Overlay
      isOpen={isOpen}
      onClose={onClose}
      position="bottom"
      panelStyle={[styles.sheet, { flexGrow: isFullHeight ? 1 : 0, paddingBottom: insets.bottom }]}
    >
      <Row justify="space-between" style={styles.titleRow}>
        <Text variant="title" role="heading" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {title}
        </Text>
        <IconButton variant="plain" icon="close" label={t('actions.close')} onPress={onClose} />
      </Row>
      {Boolean(header) && <View style={styles.section}>{header}</View>}
      <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
        <Column style={styles.section}>
          {description !== undefined && <Text color="textSecondary">{description}</Text>}
          {children}
        </Column>
      </ScrollView>
      {Boolean(footer) && (
        <Column gap="sm" style={styles.section}>
          {footer}
        </Column>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  titleRow: { padding: spacing.sm, paddingTop: spacing.md, paddingLeft: sizes.gutter },
  section: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.lg },
});
