import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, componentStyles, radii, sizes, type ColorName } from '@/theme';

import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Touchable } from './touchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  variant?: 'outlined' | 'plain';
  size?: number;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  variant = 'outlined',
  size = sizes.touchTarget,
  isBusy = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        variant === 'outlined' && componentStyles.outlined,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={20} color={isDisabled ? 'inputBorder' : color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
});
