import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, MAX_FONT_SCALE, radii, spacing, type ColorName } from '@/theme';

import { Row } from './layout';
import { Text } from './text';

/** The width that a tile's longest word needs at the default text size. */
const MIN_TILE_WIDTH = 104;

type StatTileProps = { value: string; label: string; color?: ColorName };

/** Its tiles share the width equally, and stack when the system's text size leaves no room. */
export function StatTileRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row wrap style={styles.row}>
      {children}
    </Row>
  );
}

export function StatTile({ value, label, color }: StatTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_TILE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <View accessible style={[styles.tile, { flexBasis }]}>
      <Text variant="title" color={color} isTabular>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceSubtle,
  },
});
