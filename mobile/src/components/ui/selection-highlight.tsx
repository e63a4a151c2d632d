import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors, type ColorName } from '@/theme';

import { motion } from './motion';

type SelectionHighlightProps = { color: ColorName; radius: number };

/** The selected tab's background. It fills its parent, so it must be the first child. */
export function SelectionHighlight({ color, radius }: SelectionHighlightProps): ReactElement {
  return (
    <Animated.View
      entering={motion.fadeIn}
      style={[StyleSheet.absoluteFill, { borderRadius: radius, backgroundColor: colors[color] }]}
    />
  );
}
