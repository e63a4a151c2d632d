import type { JobImage } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RemoteImage, Touchable } from '@/components/ui';
import { getPhotoViewerHref } from '@/lib/job-images';
import { radii, spacing } from '@/theme';

interface PhotoGridProps {
  jobId: string;
  images: JobImage[];
}

/** Thumbnails in three columns. Each opens the photo viewer. */
export function PhotoGrid({ jobId, images }: PhotoGridProps): ReactElement {
  const { t } = useTranslation('job');
  const router = useRouter();

  return (
    <View style={styles.grid}>
      {images.map((image, index) => (
        <Touchable
          key={image.id}
          aria-label={t(`photo.${image.kind}`, { position: index + 1, count: images.length })}
          onPress={() => router.push(getPhotoViewerHref(jobId, image))}
          style={styles.cell}
        >
          <RemoteImage imageId={image.id} url={image.thumbnail_url} style={styles.thumbnail} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  thumbnail: { width: '100%', aspectRatio: 1, borderRadius: radii.md },
});
