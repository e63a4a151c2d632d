import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Icon, RemoteImage, Text, Touchable } from './ui';
import type { IconName } from './ui';

/** Four tiles fill a card's row on a 390 pt screen. */
export const photoTileStyle: ViewStyle = { width: 72, height: 72, borderRadius: radii.md };

export interface PhotoTileProps {
  uri: string;
  /** Identifies a server image, whose signed `uri` changes with each fetch. */
  imageId?: string;
  label: string;
  badge?: string;
  cornerIcon?: IconName;
  hasError?: boolean;
  onPress?: () => void;
}

export function PhotoTile(props: PhotoTileProps): ReactElement {
  const { uri, imageId = uri, label, badge, cornerIcon, hasError = false, onPress } = props;

  // One element for both roles, so that the image stays mounted when `onPress` comes and goes.
  return (
    <Touchable
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      aria-valuetext={badge}
      focusable={Boolean(onPress)}
      onPress={onPress}
      style={[photoTileStyle, !onPress && styles.inert]}
    >
      <RemoteImage imageId={imageId} url={uri} style={styles.image} />
      {cornerIcon && (
        <View style={styles.corner}>
          <Icon name={cornerIcon} size={14} color="onInverse" />
        </View>
      )}
      {badge !== undefined && (
        <View style={[styles.badge, hasError && styles.errorBadge]}>
          <Text variant="badge" color="onInverse" numberOfLines={1} maxFontSizeMultiplier={1}>
            {badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  image: { flex: 1, borderRadius: radii.md },
  corner: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
  badge: {
    position: 'absolute',
    bottom: spacing.xs,
    left: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
  errorBadge: { backgroundColor: colors.danger },
});
