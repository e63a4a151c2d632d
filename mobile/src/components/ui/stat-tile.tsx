import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, typography, type ColorName } from '@/theme';

import { Row } from './layout';
import { Text } from './text';
import { useFontScale, useIsLargeText } from './use-font-scale';

/** The width that a label's longest word needs at the default text size. */
const MIN_TILE_WIDTH = 104;
/** The mean width of a value's characters. Yoga cannot size a view by one of its texts. */
const VALUE_CHARACTER_WIDTH = typography.title.fontSize * 0.6;

type StatTileProps = { value: string; label: string; color?: ColorName };

/** Its tiles share the width equally, and stack when a value or the text size leaves no room. */
export function StatTileRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row wrap style={styles.row}>
      {children}
    </Row>
  );
}

export function StatTile({ value, label, color }: StatTileProps): ReactElement {
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const sharedRowStyle = {
    flexBasis: MIN_TILE_WIDTH * fontScale,
    minWidth: value.length * VALUE_CHARACTER_WIDTH * fontScale + 2 * spacing.md,
  };

  return (
    <View accessible style={[styles.tile, isLargeText ? styles.stacked : sharedRowStyle]}>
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
  stacked: { flexBasis: '100%' },
  tile: {
    flexGrow: 1,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceSubtle,
  },
});
