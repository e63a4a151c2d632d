import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { colors, radii } from '@/theme';
import type { ColorName } from '@/theme';

import { Column, Row, Text } from './ui';

type BarRowProps = ViewProps & {
  label: string;
  value: string;
  /** The filled part of the bar. A value above 1 fills it. */
  fraction: number;
  color?: ColorName;
};

export function BarRow({
  label,
  value,
  fraction,
  color = 'primary',
  ...viewProps
}: BarRowProps): ReactElement {
  const width = `${Math.min(fraction, 1) * 100}%` as const;

  return (
    <Column accessible gap="xs" {...viewProps}>
      <Row justify="space-between" wrap>
        <Text variant="detail">{label}</Text>
        <Text variant="label" isTabular>
          {value}
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width, backgroundColor: colors[color] }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.full, backgroundColor: colors.disabled },
  fill: { height: '100%', borderRadius: radii.full },
});
