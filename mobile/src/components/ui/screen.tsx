import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, componentStyles, spacing } from '@/theme';

import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { Text } from './text';
import { useRefreshControl } from './use-refresh-control';

/** The space kept under a focused input, for its error message. */
const FOCUSED_INPUT_CLEARANCE = 48;

type ScreenProps = ScreenHeaderProps & {
  /** The tab bar covers the bottom inset of a tab's screen. */
  isTab?: boolean;
  background?: 'background' | 'surface';
  /** When false, the children fill the screen without padding and do their own scrolling. */
  isScrollable?: boolean;
  /** Stays above the bottom inset and the keyboard. */
  footer?: ReactNode;
  /** Stands above the footer's buttons, and says why the main one is disabled. */
  footerHint?: string;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
};

export function Screen({
  isTab = false,
  background = 'background',
  isScrollable = true,
  footer,
  footerHint,
  onRefresh,
  children,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;
  const hasFooter = Boolean(footer);

  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors[background],
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {(headerProps.title !== undefined || headerProps.onBack) && <ScreenHeader {...headerProps} />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(hasFooter ? footerHeight : 0) + FOCUSED_INPUT_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.xl + (hasFooter ? 0 : bottomInset) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {hasFooter && (
        // The open keyboard covers the bottom inset, so the footer rises by that much less.
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={[
              styles.footer,
              background === 'background' && styles.footerBorder,
              { paddingBottom: bottomInset },
            ]}
          >
            <View
              style={styles.footerContent}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footerHint !== undefined && (
                <Text variant="caption" color="textSecondary" align="center" aria-live="polite">
                  {footerHint}
                </Text>
              )}
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...componentStyles.content, flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  footer: { backgroundColor: colors.surface },
  footerBorder: { borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: { ...componentStyles.content, gap: spacing.sm, paddingVertical: spacing.md },
});
