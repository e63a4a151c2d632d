import type { JobImage } from '@sootline/api-client';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button, Column, RemoteImage, Text } from '@/components/ui';
import { colors } from '@/theme';

interface PhotoPageProps {
  image: JobImage;
  label: string;
}

export function PhotoPage({ image, label }: PhotoPageProps): ReactNode {
  const { t } = useTranslation(['photo-viewer', 'common']);
  const [isLoaded, setIsLoaded] = useState(false);
  // A refetch of the job replaces an expired URL, which then gets its own attempt.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  if (failedUrl === image.url) {
    return (
      <Column style={styles.page}>
        <Text color="onInverse">{t('loadFailed')}</Text>
        <Button
          label={t('common:actions.retry')}
          icon="refresh"
          variant="secondary"
          onPress={() => setFailedUrl(null)}
        />
      </Column>
    );
  }
  return (
    <Column style={styles.page}>
      {!isLoaded && <ActivityIndicator size="large" color={colors.onInverse} />}
      <RemoteImage
        imageId={image.id}
        url={image.url}
        label={label}
        contentFit="contain"
        // Zooming needs the full resolution, not that of the view.
        allowDownscaling={false}
        onLoad={() => setIsLoaded(true)}
        onError={() => setFailedUrl(image.url)}
        style={[StyleSheet.absoluteFill, styles.image]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: { backgroundColor: 'transparent' },
});
