import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, componentStyles, sizes, spacing, type ColorName } from '@/theme';

import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-font-scale';

const TEXT_BUTTON_STYLE: ViewStyle = { minHeight: sizes.touchTarget, paddingHorizontal: 0 };

const VARIANTS = {
  primary: { color: 'onPrimary', style: { backgroundColor: colors.primary } },
  secondary: { color: 'text', style: componentStyles.outlined },
  danger: { color: 'onPrimary', style: { backgroundColor: colors.danger } },
  text: { color: 'success', style: TEXT_BUTTON_STYLE },
  dangerText: { color: 'danger', style: TEXT_BUTTON_STYLE },
} satisfies Record<string, { color: ColorName; style: ViewStyle }>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** Left out at a large text size, where the label needs the width. */
  icon?: IconName;
  labelAlign?: 'center' | 'left';
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  labelAlign = 'center',
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const isLargeText = useIsLargeText();
  const color = isDisabled ? 'textSecondary' : VARIANTS[variant].color;
  const isFilled = variant === 'primary' || variant === 'danger';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      // Handlers such as a mutation's `mutate` must not receive the press event as an argument.
      onPress={() => onPress()}
      style={[
        styles.button,
        isLargeText && styles.largeTextButton,
        VARIANTS[variant].style,
        isDisabled && isFilled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && !isLargeText && icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="button" color={color} align={labelAlign}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...componentStyles.control,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  largeTextButton: { paddingHorizontal: spacing.md },
  disabled: { backgroundColor: colors.disabled },
});
