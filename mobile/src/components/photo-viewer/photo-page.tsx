import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button, Column, Icon, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { getImageCacheKey } from '@/lib/image-cache-key';
import { colors, sizes } from '@/theme';

export interface ViewerPhoto {
  id: string;
  /** A server URL or a local file. */
  uri: string;
  label: string;
}

export function PhotoPage({ photo: { uri, label } }: { photo: ViewerPhoto }): ReactElement {
  const { t } = useTranslation(['photo-viewer', 'common']);
  const isOnline = useIsOnline();
  const [isLoaded, setIsLoaded] = useState(false);
  const [failedAttempt, setFailedAttempt] = useState<string | null>(null);
  // A renewed URL and a restored connection each get an attempt of their own.
  const attempt = `${uri} ${isOnline}`;

  if (failedAttempt === attempt) {
    return (
      <Column style={styles.page}>
        <Icon name={isOnline ? 'image' : 'offline'} size={52} color="inputBorder" />
        <Text color="onInverse" align="center">
          {t(isOnline ? 'loadFailed' : 'notSaved')}
        </Text>
        {isOnline && (
          <Button
            label={t('common:actions.retry')}
            icon="refresh"
            variant="secondary"
            onPress={() => setFailedAttempt(null)}
          />
        )}
      </Column>
    );
  }
  return (
    <Column style={styles.page}>
      {!isLoaded && <ActivityIndicator size="large" color={colors.onInverse} />}
      <Image
        source={{ uri, cacheKey: getImageCacheKey(uri) }}
        cachePolicy="memory-disk"
        contentFit="contain"
        // Zooming needs the full resolution, not that of the view.
        allowDownscaling={false}
        accessible
        accessibilityLabel={label}
        onLoad={() => setIsLoaded(true)}
        onError={() => setFailedAttempt(attempt)}
        style={StyleSheet.absoluteFill}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: sizes.gutter },
});
