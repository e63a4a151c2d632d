import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getImageCacheKey } from '@/lib/image-cache-key';
import { colors } from '@/theme';

import { Icon } from './icon';
import { MOTION_DURATION_MS } from './motion';

type RemoteImageProps = { imageId: string; url: string; style: StyleProp<ViewStyle> };

/** A decorative thumbnail that fills `style`'s frame. An icon stands in for one that fails. */
export function RemoteImage({ imageId, url, style }: RemoteImageProps): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  return (
    <View style={[styles.frame, style]}>
      {failedUrl === url && <Icon name="image" color="inputBorder" />}
      <Image
        source={{ uri: url, cacheKey: getImageCacheKey(url) }}
        recyclingKey={imageId}
        cachePolicy="memory-disk"
        transition={MOTION_DURATION_MS}
        accessible={false}
        onError={() => setFailedUrl(url)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.disabled,
  },
});
