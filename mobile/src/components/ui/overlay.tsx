import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, MAX_FONT_SCALE, spacing } from '@/theme';

import { motion, MOTION_DURATION_MS } from './motion';
import { MaxFontScaleContext } from './use-font-scale';
import { useModalPresence } from './use-modal-presence';

const EXIT_DISTANCE = spacing.xxl;

type OverlayProps = {
  isOpen: boolean;
  /** Called for a press on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  position: 'center' | 'bottom' | 'fullScreen';
  panelStyle: StyleProp<ViewStyle>;
  /** Mounted from the opening until the end of the exit animation. */
  children: ReactNode;
};

/** The modal layer of sheets and dialogs. Keep it mounted while it closes, or it cannot animate. */
export function Overlay(props: OverlayProps): ReactElement {
  const { isOpen, onClose } = props;
  const { isPresented, dismissModal } = useModalPresence(isOpen);

  // While an input behind the modal has the focus, a ScrollView takes the first tap to blur it.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <Modal
      visible={isPresented}
      onRequestClose={onClose}
      // iOS refuses to present a modal while another one is animating, so the content animates.
      animationType="none"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* A sheet that a footer renders does not inherit the footer's limit. */}
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <OverlayContent {...props} onExit={dismissModal} />
      </MaxFontScaleContext>
    </Modal>
  );
}

function OverlayContent({
  isOpen,
  onClose,
  onExit,
  position,
  panelStyle,
  children,
}: OverlayProps & { onExit: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  const isFullScreen = position === 'fullScreen';
  const { fadeStyle, slideStyle } = useExitAnimation(isOpen, onExit);

  return (
    // An exiting panel takes no second press, and screen readers have left it.
    <Animated.View
      aria-hidden={!isOpen}
      style={[styles.fill, !isOpen && styles.exiting, fadeStyle]}
    >
      <Animated.View entering={motion.fadeIn} style={styles.backdrop} />
      <KeyboardAvoidingView
        behavior="padding"
        // The open keyboard covers the bottom inset.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Animated.View
          style={[
            styles.fill,
            { justifyContent: position === 'center' ? 'center' : 'flex-end' },
            !isFullScreen && [{ paddingTop: insets.top + spacing.xxl }, slideStyle],
          ]}
        >
          <Pressable
            accessible={false}
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            entering={isFullScreen ? motion.fadeIn : motion.enterFromBottom}
            onAccessibilityEscape={onClose}
            style={panelStyle}
          >
            {children}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** Reanimated's `exiting` cannot do this: a dismissed modal takes its content with it at once. */
function useExitAnimation(isOpen: boolean, onExit: () => void) {
  const progress = useSharedValue(0);
  const handleExit = useEffectEvent(onExit);

  useEffect(() => {
    if (isOpen) return undefined;
    const reportExit = () => handleExit();
    progress.set(
      withTiming(1, { duration: MOTION_DURATION_MS }, (isFinished) => {
        if (isFinished) scheduleOnRN(reportExit);
      }),
    );
    // Reopening cancels the animation.
    return () => progress.set(0);
  }, [isOpen, progress]);

  return {
    fadeStyle: useAnimatedStyle(() => ({ opacity: 1 - progress.get() })),
    slideStyle: useAnimatedStyle(() => ({
      transform: [{ translateY: progress.get() * EXIT_DISTANCE }],
    })),
  };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  exiting: { pointerEvents: 'none' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
});
