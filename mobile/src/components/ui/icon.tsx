import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { colors, typography, type ColorName, type TextVariant } from '@/theme';

import { iconSymbols, type IconName } from './icon-symbols';
import { useFontScale } from './use-font-scale';

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative symbol. The control around it carries the accessible label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { ios, material } = iconSymbols[name];

  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android: material, web: material }}
        tintColor={colors[color]}
        // Android draws the symbol as text, which the system font scale would enlarge past its box.
        size={size / fontScale}
        style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
      />
    </View>
  );
}

/** An icon that is centred on the first line of the `variant` text beside it, at any text size. */
export function FirstLineIcon({
  variant,
  ...iconProps
}: IconProps & { variant: TextVariant }): ReactElement {
  const height = typography[variant].lineHeight * useFontScale();

  return (
    <View style={{ height, justifyContent: 'center' }}>
      <Icon {...iconProps} />
    </View>
  );
}
