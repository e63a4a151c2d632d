import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

import { colors, componentStyles, getTextStyle, spacing, typography } from '@/theme';

import { FirstLineIcon } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View aria-live="polite" style={styles.error}>
      <FirstLineIcon variant="caption" name="error" size={18} color="danger" />
      <Text variant="caption" color="danger" role="alert">
        {message}
      </Text>
    </View>
  );
}

type FieldProps = {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A label above a control, and the control's error or hint under it. */
export function Field({ label, error, hint, style, children }: FieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

type InputState = { isFocused?: boolean; hasError?: boolean; isDisabled?: boolean };

export function getInputFrameStyle({ isFocused, hasError, isDisabled }: InputState): ViewStyle {
  const borderWidth = isFocused || hasError ? 2 : 1;
  const validBorderColor = isFocused ? colors.primary : colors.inputBorder;
  return {
    ...componentStyles.control,
    borderWidth,
    borderColor: hasError ? colors.danger : validBorderColor,
    backgroundColor: isDisabled ? colors.background : colors.surface,
    paddingHorizontal: spacing.lg - borderWidth,
  };
}

// No lineHeight: it shifts a single-line input's text off centre on iOS.
const inputTextStyle: TextStyle = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  paddingHorizontal: 0,
  paddingVertical: spacing.md,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
  color: colors.text,
  // The frame's border shows the focus.
  outlineStyle: 'solid',
  outlineWidth: 0,
};

/** Return an input's text style, with a font that has the script of `value` and `placeholder`. */
export function getInputTextStyle(value = '', placeholder = ''): TextStyle {
  return { ...inputTextStyle, fontFamily: getTextStyle('body', value + placeholder).fontFamily };
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
});
