import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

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
  // The query holds a signature that changes hourly. The path tells a thumbnail from its original.
  const [path] = url.split('?');

  return (
    <Image
      source={{ uri: url, cacheKey: `${imageId}:${path}` }}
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
