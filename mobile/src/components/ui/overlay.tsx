import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  Modal,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

import { motion } from './motion';

type OverlayProps = {
  isOpen: boolean;
  /** Called for a press on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  position: 'center' | 'flex-end';
  panelStyle: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The modal layer of sheets and dialogs. It keeps its panel between status bar and keyboard. */
export function Overlay({
  isOpen,
  onClose,
  position,
  panelStyle,
  children,
}: OverlayProps): ReactElement {
  const insets = useSafeAreaInsets();

  // While an input behind the modal has the focus, a ScrollView takes the first tap to blur it.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <Modal
      visible={isOpen}
      onRequestClose={onClose}
      // iOS refuses to present a modal while another one is animating, so the content animates.
      animationType="none"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Animated.View entering={motion.fadeIn} style={styles.backdrop} />
      <KeyboardAvoidingView
        behavior="padding"
        // The open keyboard covers the bottom inset.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <View
          style={[styles.fill, { justifyContent: position, paddingTop: insets.top + spacing.xxl }]}
        >
          <Pressable
            accessible={false}
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            entering={motion.enterFromBottom}
            onAccessibilityEscape={onClose}
            style={panelStyle}
          >
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
});
