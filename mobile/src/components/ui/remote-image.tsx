import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { getImageCacheKey } from '@/lib/image-cache-key';
import { colors } from '@/theme';

type RemoteImageProps = Pick<
  ImageProps,
  'style' | 'contentFit' | 'allowDownscaling' | 'onError' | 'onLoad'
> & {
  imageId: string;
  url: string;
  /** Omit it for a decorative image. */
  label?: string;
};

export function RemoteImage({
  imageId,
  url,
  label,
  style,
  ...imageProps
}: RemoteImageProps): ReactElement {
  return (
    <Image
      source={{ uri: url, cacheKey: getImageCacheKey(url) }}
      recyclingKey={imageId}
      cachePolicy="memory-disk"
      transition={150}
      accessible={label !== undefined}
      accessibilityLabel={label}
      style={[{ backgroundColor: colors.disabled }, style]}
      {...imageProps}
    />
  );
}
