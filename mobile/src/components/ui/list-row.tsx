import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, type ColorName } from '@/theme';

import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';
import { Touchable } from './touchable';

type ListRowProps = {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  iconColor?: ColorName;
  trailing?: ReactNode;
  /** Shown when the row has `onPress` and no `trailing`. */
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
  trailingIcon = 'chevronRight',
  onPress,
  isBusy = false,
}: ListRowProps): ReactElement {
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
      </View>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      ) : (
        (trailing ?? (onPress && <Icon name={trailingIcon} size={20} color="textSecondary" />))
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
});
