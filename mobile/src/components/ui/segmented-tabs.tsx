import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@/lib/format';
import { colors, MAX_FIXED_FONT_SCALE, radii, sizes, spacing } from '@/theme';

import { SelectionHighlight } from './selection-highlight';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-font-scale';

type SegmentedTabsProps<Value extends string> = {
  /** A `count` of zero is not shown. */
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactElement {
  const countSeparator = useIsLargeText() ? '\n' : ' ';
  // Labels with counts fit a 320 pt screen only when each tab is as wide as its own label.
  const widthStyle = options.some((option) => 'count' in option)
    ? styles.labelWidth
    : styles.equalWidth;

  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.tab, widthStyle]}
          >
            {isSelected && <SelectionHighlight color="accent" radius={radii.sm} />}
            <Text
              variant="label"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {option.count
                ? option.label + countSeparator + formatNumber(option.count)
                : option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.disabled,
  },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    justifyContent: 'center',
  },
  labelWidth: { paddingHorizontal: spacing.xs },
  equalWidth: { flexBasis: 0, paddingHorizontal: 2 },
});
