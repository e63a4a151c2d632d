import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { colors, spacing, type SpacingName } from '@/theme';

type ColumnProps = ViewProps & { gap?: SpacingName };

type RowProps = ColumnProps & { justify?: ViewStyle['justifyContent']; wrap?: boolean };

export function Column({ gap = 'md', style, ...viewProps }: ColumnProps): ReactElement {
  return <View style={[{ gap: spacing[gap] }, style]} {...viewProps} />;
}

export function Row({
  gap = 'sm',
  justify,
  wrap = false,
  style,
  ...viewProps
}: RowProps): ReactElement {
  const rowStyle: ViewStyle = {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    columnGap: spacing[gap],
    rowGap: spacing.xs,
  };
  return <View style={[rowStyle, style]} {...viewProps} />;
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
