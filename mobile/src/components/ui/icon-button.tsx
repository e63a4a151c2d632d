import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { componentStyles, radii, sizes, type ColorName } from '@/theme';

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
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  variant = 'outlined',
  size = sizes.touchTarget,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        variant === 'outlined' && componentStyles.outlined,
      ]}
    >
      <Icon name={icon} size={20} color={isDisabled ? 'inputBorder' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
});
