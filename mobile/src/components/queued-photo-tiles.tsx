import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '@/services/services-context';
import { useSubmissionStores } from '@/stores/submission-queue-context';
import type { QueuedPhoto, QueueItem } from '@/stores/submission-queue/queue-item';
import { spacing } from '@/theme';

import { PhotoTile } from './photo-tile';
import type { PhotoTileProps } from './photo-tile';
import { Row } from './ui';

interface QueuedPhotoTilesProps {
  item: QueueItem;
  canRetry: boolean;
}

/** A queued item's photos, each with its upload progress or a way to retry it. */
export function QueuedPhotoTiles({ item, canRetry }: QueuedPhotoTilesProps): ReactElement {
  const { t } = useTranslation(['new-job', 'common']);
  const { localFiles } = useServices();
  const { queue } = useSubmissionStores();
  const progress = useStore(queue.activity, (state) =>
    state.sendingItemId === item.id ? state.uploadProgress : null,
  );

  function getStatusProps(photo: QueuedPhoto, number: number): Partial<PhotoTileProps> {
    if (photo.status === 'sent') return { badge: t('queue.photoSent') };
    if (progress?.photoId === photo.id) {
      return { badge: t('queue.photoProgress', { percent: Math.floor(progress.fraction * 100) }) };
    }
    if (photo.status === 'pending' || !canRetry) return {};
    return {
      label: t('queue.retryPhoto', { number }),
      badge: t('common:actions.retry'),
      cornerIcon: 'refresh',
      hasError: true,
      onPress: () => queue.retryItem(item.id),
    };
  }

  return (
    <Row wrap style={{ rowGap: spacing.sm }}>
      {item.photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          uri={localFiles.getFileUri(photo.path)}
          label={t('photos.photo', { number: index + 1 })}
          {...getStatusProps(photo, index + 1)}
        />
      ))}
    </Row>
  );
}
