import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatBadgeCount } from '@/lib/format';
import { colors, MAX_FIXED_FONT_SCALE, radii, spacing } from '@/theme';

import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { SelectionHighlight } from './selection-highlight';
import { Text } from './text';
import { useToastClearance } from './toast';
import { Touchable } from './touchable';

type TabBarProps = BottomTabBarProps & {
  /** Icons by route name. A route without an icon has no tab. */
  icons: Partial<Record<string, IconName>>;
};

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  icons,
}: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const [height, setHeight] = useState(insets.bottom);
  useToastClearance(height - insets.bottom);

  return (
    <View
      role="tablist"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const icon = icons[route.name];
        if (!icon) {
          return null;
        }
        const { title: label = route.name, tabBarBadge } = descriptors[route.key]?.options ?? {};
        const badge = tabBarBadge ? formatBadgeCount(Number(tabBarBadge)) : null;
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'textSecondary';

        function selectTab() {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) {
            navigation.navigate(route.name, route.params);
          }
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={badge ? t('tabs.withUnread', { label, unreadCount: badge }) : label}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={styles.indicator}>
              {isSelected && <SelectionHighlight color="accentSoft" radius={radii.full} />}
              <Icon name={icon} color={color} />
            </View>
            <Text variant="badge" color={color} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
              {label}
            </Text>
            {badge !== null && (
              <View style={styles.badge}>
                <Text variant="badge" color="onPrimary" allowFontScaling={false}>
                  {badge}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '50%',
    minWidth: 18,
    alignItems: 'center',
    marginLeft: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
});
