import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones, type Tone } from '@/theme';

import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';

interface ChipProps {
  label: string;
  tone?: Tone;
  /** Replaces the dot. */
  icon?: IconName;
}

export function Chip({ label, tone = 'neutral', icon }: ChipProps): ReactElement {
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon ? (
        <Icon name={icon} size={16} color={foreground} />
      ) : (
        <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />
      )}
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
