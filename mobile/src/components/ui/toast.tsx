import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { useServices } from '@/services/services-context';
import { colors, componentStyles, shadows, spacing } from '@/theme';

import { Icon } from './icon';
import { motion } from './motion';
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

/** The total height of the controls that stand above the focused screen's bottom inset. */
const useClearanceStore = create<number>(() => 0);

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Confirms an action with a short message, a haptic and a screen reader announcement. */
export function showToast(message: string, type: Toast['type'] = 'success'): void {
  useToastStore.setState({ toast: { message, type } });
}

/** Raise toasts by `height` while the calling screen is focused, to clear a control of it. */
export function useToastClearance(height: number): void {
  useFocusEffect(
    useCallback(() => {
      useClearanceStore.setState((clearance) => clearance + height);
      return () => useClearanceStore.setState((clearance) => clearance - height);
    }, [height]),
  );
}

/** Shows the current toast above the keyboard, the tab bar and the screen's main action. */
export function ToastHost(): ReactElement {
  const toast = useToastStore((state) => state.toast);
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const clearance = useClearanceStore();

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

  return (
    // The open keyboard covers the bottom inset, so the toast rises by that much less.
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.host, { bottom: insets.bottom + clearance + spacing.md }]}
    >
      {toast && (
        <Animated.View
          entering={motion.enterFromBottom}
          exiting={motion.fadeOut}
          style={[styles.toast, { backgroundColor: TOAST_TYPES[toast.type].backgroundColor }]}
        >
          <Icon name={TOAST_TYPES[toast.type].icon} size={20} color="onInverse" />
          <Text variant="label" color="onInverse">
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </KeyboardStickyView>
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
