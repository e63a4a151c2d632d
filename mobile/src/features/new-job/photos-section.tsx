import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoPicker } from '@/components/photo-picker';
import { Card, Text } from '@/components/ui';
import { useServices } from '@/services/services-context';
import type { JobDraft } from '@/stores/job-drafts';

import { MAX_PHOTO_COUNT } from './job-form';
import type { JobForm } from './job-form';

interface PhotosSectionProps {
  form: JobForm;
  draft: Pick<JobDraft, 'localId' | 'returned'>;
}

export function PhotosSection({ form, draft }: PhotosSectionProps): ReactElement {
  const { t } = useTranslation('new-job');
  const { localFiles } = useServices();
  const { field, fieldState } = useController({ control: form.control, name: 'photos' });

  const pickerPhotos = field.value.map(({ id, path }) => ({
    id,
    uri: localFiles.getFileUri(path),
    ...(draft.returned?.failedPhotoIds.includes(id) && {
      badge: t('photos.notSent'),
      hasError: true,
    }),
  }));

  function removePhoto(photoId: string): void {
    const removedPhoto = field.value.find((photo) => photo.id === photoId);
    field.onChange(field.value.filter((photo) => photo !== removedPhoto));
    if (removedPhoto) void localFiles.deleteFile(removedPhoto.path);
  }

  return (
    <Card
      title={t('photos.title')}
      accessory={t('countOfLimit', { current: field.value.length, limit: MAX_PHOTO_COUNT })}
    >
      <PhotoPicker
        // A blank form has no saved draft, so its id does not survive a restart.
        targetKey={draft.returned ? `job:${draft.localId}` : 'new-job'}
        photos={pickerPhotos}
        maxCount={MAX_PHOTO_COUNT}
        onAdd={(photo) => field.onChange([...form.getValues('photos'), photo])}
        onRemove={removePhoto}
        error={fieldState.error?.message}
      />
      <Text variant="caption" color="textSecondary">
        {t('photos.hint')}
      </Text>
    </Card>
  );
}
