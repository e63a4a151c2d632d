import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones, type Tone } from '@/theme';

import { Text } from './text';

export function Chip({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  dot: { width: 6, height: 6, borderRadius: radii.full },
});
