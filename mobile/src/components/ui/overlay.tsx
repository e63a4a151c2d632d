import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

type OverlayProps = {
  isOpen: boolean;
  /** Called for a press on the backdrop and for Android's back button. */
  onClose: () => void;
  position: 'center' | 'flex-end';
  children: ReactNode;
};

/** The modal layer of sheets and dialogs. It keeps its content between status bar and keyboard. */
export function Overlay({ isOpen, onClose, position, children }: OverlayProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Modal
      visible={isOpen}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={{ flex: 1, justifyContent: position, paddingTop: insets.top + spacing.xxl }}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
});
