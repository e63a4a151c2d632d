import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { colors, radii, sizes } from '@/theme';

import { getInitials } from './initials';

const VARIANTS = {
  small: { diameter: 40, textVariant: 'label' },
  large: { diameter: sizes.control, textVariant: 'title' },
} as const;

interface AvatarProps {
  name: string;
  size: keyof typeof VARIANTS;
}

/** Decorative: the name always stands beside it. */
export function Avatar({ name, size }: AvatarProps): ReactElement {
  const { diameter, textVariant } = VARIANTS[size];
  const initials = getInitials(name);

  return (
    <View aria-hidden style={[styles.circle, { width: diameter, height: diameter }]}>
      {initials ? (
        <Text variant={textVariant} allowFontScaling={false}>
          {initials}
        </Text>
      ) : (
        <Icon name="profile" size={24} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentSoft,
  },
});
