import { useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/hooks/use-is-online';
import { colors, componentStyles, MAX_FIXED_FONT_SCALE, spacing } from '@/theme';

import { OfflineBanner } from './offline-banner';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { ScrollIntoViewContext } from './scroll-into-view';
import { Text } from './text';
import { useToastClearance } from './toast';
import { MaxFontScaleContext } from './use-font-scale';
import { useRefreshControl } from './use-refresh-control';

/** The space kept beside an input that is scrolled into view, for its label or error. */
const FIELD_CLEARANCE = 48;

export type ScreenScrollView = KeyboardAwareScrollViewRef;

type ScreenProps = ScreenHeaderProps & {
  /** The tab bar covers the bottom inset of a tab's screen. */
  isTab?: boolean;
  background?: 'background' | 'surface';
  /** When false, the children fill the safe area and do their own scrolling. */
  isScrollable?: boolean;
  /** Stays above the bottom inset and the keyboard. */
  footer?: ReactNode;
  /** Stands above the footer's buttons, and says why the main one is disabled. */
  footerHint?: string;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: RefObject<ScreenScrollView | null>;
  children?: ReactNode;
};

export function Screen({
  isTab = false,
  background = 'background',
  isScrollable = true,
  footer,
  footerHint,
  onRefresh,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(onRefresh);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const ownScrollRef = useRef<ScreenScrollView>(null);
  const scrollViewRef = scrollRef ?? ownScrollRef;
  const contentRef = useRef<View>(null);
  const bottomInset = isTab ? 0 : insets.bottom;
  const hasFooter = Boolean(footer);
  const contentBottomInset = hasFooter ? 0 : bottomInset;
  const footerHeight = hasFooter ? measuredFooterHeight : 0;
  useToastClearance(footerHeight);

  function scrollIntoView(view: View) {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FIELD_CLEARANCE) }),
      );
    }
  }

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
      {!isOnline && <OfflineBanner />}
      {(headerProps.title !== undefined || headerProps.onBack) && <ScreenHeader {...headerProps} />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={footerHeight + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          // An iOS number pad has no key that closes it.
          keyboardDismissMode="interactive"
          refreshControl={refreshControl}
          style={styles.fill}
          contentContainerStyle={{
            flexGrow: 1,
            paddingBottom: spacing.xl + contentBottomInset,
          }}
        >
          <View ref={contentRef} style={styles.content}>
            <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, { paddingBottom: contentBottomInset }]}>{children}</View>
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
              onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
            >
              <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
                {footerHint !== undefined && (
                  <Text variant="caption" color="textSecondary" align="center">
                    {footerHint}
                  </Text>
                )}
                {footer}
              </MaxFontScaleContext>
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
