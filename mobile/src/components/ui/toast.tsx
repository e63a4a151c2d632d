import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { useIsOnline } from '@/hooks/use-is-online';
import { useServices } from '@/services/services-context';
import { colors, componentStyles, shadows, spacing } from '@/theme';

import { Icon } from './icon';
import { motion } from './motion';
import { useOfflineBannerHeight } from './offline-banner';
import { Text } from './text';

const TOAST_TYPES = {
  success: {
    icon: 'checkCircle',
    backgroundColor: colors.inverse,
    haptic: 'notifySuccess',
    durationMs: 3000,
  },
  error: {
    icon: 'error',
    backgroundColor: colors.danger,
    haptic: 'notifyError',
    durationMs: 6000,
  },
} as const;

type Toast = { message: string; type: keyof typeof TOAST_TYPES };

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Confirms an action with a short message, a haptic and a screen reader announcement. */
export function showToast(message: string, type: Toast['type'] = 'success'): void {
  useToastStore.setState({ toast: { message, type } });
}

/** Shows the current toast at the top of the screen, clear of footers and the keyboard. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const bannerHeight = useOfflineBannerHeight();

  useEffect(() => hideToast, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const { haptic, durationMs } = TOAST_TYPES[toast.type];
    haptics[haptic]();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, haptics]);

  if (!toast) {
    return null;
  }
  const { icon, backgroundColor } = TOAST_TYPES[toast.type];
  return (
    <Animated.View
      entering={motion.enterFromTop}
      exiting={motion.fadeOut}
      style={[styles.host, { top: insets.top + (isOnline ? 0 : bannerHeight) + spacing.sm }]}
    >
      <View style={[styles.toast, { backgroundColor }]}>
        <Icon name={icon} size={20} color="onInverse" />
        <Text variant="label" color="onInverse">
          {toast.message}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { ...componentStyles.content, position: 'absolute', pointerEvents: 'none' },
  toast: {
    ...componentStyles.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    boxShadow: shadows.floating,
  },
});
