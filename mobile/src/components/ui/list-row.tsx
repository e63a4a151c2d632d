import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, type ColorName } from '@/theme';

import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-font-scale';

type ListRowProps = {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  iconColor?: ColorName;
  /** Stands opposite the text, or under large text. */
  trailing?: ReactNode;
  /** A narrow control that stays opposite the text at every text size. */
  control?: ReactNode;
  /** Shown when the row has `onPress` and nothing else opposite its text. */
  trailingIcon?: IconName;
  onPress?: () => void;
  isBusy?: boolean;
};

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  iconColor = 'textSecondary',
  trailing,
  control,
  trailingIcon = 'chevronRight',
  onPress,
  isBusy = false,
}: ListRowProps): ReactElement {
  const isStacked = useIsLargeText() && Boolean(trailing);
  const sideContent = isStacked ? null : (trailing ?? control);
  const content = (
    <>
      {icon && <Icon name={icon} size={24} color={iconColor} />}
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
        {isStacked && <View style={styles.stacked}>{trailing}</View>}
      </View>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      ) : (
        (sideContent ?? (onPress && <Icon name={trailingIcon} size={20} color="textSecondary" />))
      )}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable aria-busy={isBusy} disabled={isBusy} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the touch target reach into the gap between a card's rows.
  row: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  stacked: { alignItems: 'flex-start', marginTop: spacing.xs },
});
