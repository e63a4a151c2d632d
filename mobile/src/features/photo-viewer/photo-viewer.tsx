import type { JobDetail, JobImage } from '@sootline/api-client';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton, Row, Text, useGoBack } from '@/components/ui';
import { useFileActions } from '@/hooks/use-file-actions';
import { joinDetails } from '@/lib/format';
import { getImagesOfKind } from '@/lib/job-images';
import { useServices } from '@/services/services-context';
import { colors, spacing } from '@/theme';

import { PhotoPager } from './photo-pager';

interface PhotoViewerProps {
  job: JobDetail;
  initialImage: JobImage;
}

/** Pages through the job's images of the same kind as `initialImage`. */
export function PhotoViewer({ job, initialImage }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation(['photo-viewer', 'job', 'common']);
  const { documents } = useServices();
  const goBack = useGoBack();
  const [imageId, setImageId] = useState(initialImage.id);
  const images = getImagesOfKind(job, initialImage.kind);
  const image = images.find(({ id }) => id === imageId) ?? initialImage;
  const index = images.indexOf(image);
  const filter = job.filters.find(({ id }) => id === image.filter_id);
  const hasSeveralRounds = images.some(({ round_number }) => (round_number ?? 1) > 1);

  const { runAction, pendingAction } = useFileActions(() =>
    documents.cacheUrl(image.url, {
      name: `${job.ticket_number}-${image.kind}-${index + 1}.jpg`,
      mimeType: 'image/jpeg',
    }),
  );

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <Row style={styles.bar}>
        <IconButton
          variant="plain"
          color="onInverse"
          icon="close"
          label={t('common:actions.close')}
          onPress={goBack}
        />
        <View style={styles.titles}>
          <Text variant="heading" color="onInverse" role="heading">
            {filter?.serial ?? job.vehicle_registration}
          </Text>
          <Text variant="caption" color="onInverse">
            {joinDetails(
              t(
                filter?.is_not_cleaned && filter.round_number === image.round_number
                  ? 'inspection'
                  : image.kind,
              ),
              hasSeveralRounds && t('job:round', { number: image.round_number ?? 1 }),
            )}
          </Text>
        </View>
        {pendingAction && <ActivityIndicator color={colors.onInverse} />}
        <IconButton
          variant="plain"
          color="onInverse"
          icon="download"
          label={t('job:file.save')}
          isDisabled={pendingAction !== null}
          onPress={() => runAction('save')}
        />
        <IconButton
          variant="plain"
          color="onInverse"
          icon="share"
          label={t('job:file.share')}
          isDisabled={pendingAction !== null}
          onPress={() => runAction('share')}
        />
      </Row>
      <PhotoPager images={images} index={index} onImageChange={({ id }) => setImageId(id)} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.viewerBackground },
  bar: { padding: spacing.sm },
  titles: { flex: 1 },
});
