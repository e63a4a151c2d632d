import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type ColorName } from '@/theme';

import { Text } from './text';

type StatTileProps = { value: string; label: string; color?: ColorName };

/** Tiles in one Row share its width equally. */
export function StatTile({ value, label, color }: StatTileProps): ReactElement {
  return (
    <View accessible style={styles.tile}>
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
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceSubtle,
  },
});
