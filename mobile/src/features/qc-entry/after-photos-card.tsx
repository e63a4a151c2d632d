import type { JobDetail, JobFilter } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoGrid } from '@/components/photo-grid';
import { PhotoPicker, type PickerPhoto } from '@/components/photo-picker';
import { Card, Text } from '@/components/ui';
import { getAfterImages } from '@/lib/job-images';
import { useServices } from '@/services/services-context';
import { listKeptPhotos } from '@/stores/drafts/qc-drafts';

import { useIsNotCleaned } from './use-is-not-cleaned';
import type { QcDraftForm } from './use-qc-draft';

const MAX_AFTER_PHOTO_COUNT = 10;

interface AfterPhotosCardProps {
  job: JobDetail;
  filter: JobFilter;
  draftForm: QcDraftForm;
}

export function AfterPhotosCard({ job, filter, draftForm }: AfterPhotosCardProps): ReactNode {
  const { t } = useTranslation('qc-entry');
  const { localFiles } = useServices();
  const { form, draft, editDraft, pendingQc } = draftForm;
  const title = t(useIsNotCleaned(form) ? 'photos.damageTitle' : 'photos.title');
  const savedImages = getAfterImages(job, filter);

  if (!filter.is_editable) {
    return (
      <Card title={title}>
        {savedImages.length > 0 ? (
          <PhotoGrid jobId={job.id} images={savedImages} />
        ) : (
          <Text color="textSecondary">{t('photos.none')}</Text>
        )}
      </Card>
    );
  }

  const keptPhotos = listKeptPhotos(draft);
  // An uploaded photo is in both lists until its write completes.
  const hiddenIds = [...draft.removedImageIds, ...keptPhotos.map(({ id }) => id)];
  const failedIds = (pendingQc?.items ?? [])
    .flatMap((item) => item.photos)
    .flatMap(({ id, status }) => (status === 'failed' ? id : []));
  const photos: PickerPhoto[] = [
    ...savedImages
      .filter(({ id }) => !hiddenIds.includes(id))
      .map(({ id, thumbnail_url }) => ({ id, uri: thumbnail_url })),
    ...keptPhotos.map(({ id, path }) => ({
      id,
      uri: localFiles.getFileUri(path),
      ...(failedIds.includes(id) && { badge: t('pending.refused'), hasError: true }),
    })),
  ];

  return (
    <Card title={title}>
      <PhotoPicker
        targetKey={`qc:${filter.id}`}
        photos={photos}
        maxCount={MAX_AFTER_PHOTO_COUNT}
        onAdd={(photo) =>
          editDraft(({ addedPhotos }) => ({ addedPhotos: [...addedPhotos, photo] }))
        }
        onRemove={(photoId) =>
          editDraft(({ removedImageIds }) => ({ removedImageIds: [...removedImageIds, photoId] }))
        }
      />
    </Card>
  );
}
