import type { JobImage } from '@sootline/api-client';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoPicker } from '@/components/photo-picker';
import type { PickerPhoto } from '@/components/photo-picker';
import { Card, ChoiceButtons, Column, Text } from '@/components/ui';
import { useServices } from '@/services/services-context';

import { MAX_PHOTO_COUNT } from './job-form';
import type { JobForm } from './job-form';

const NO_FILTER = '';

function PhotoFilterChoice({ form, photoId }: { form: JobForm; photoId: string }): ReactElement {
  const { t } = useTranslation('new-job');
  const filters = useWatch({ control: form.control, name: 'filters' });
  const filterIdsByPhotoId = useWatch({ control: form.control, name: 'filterIdsByPhotoId' });
  const selectedFilter = filters.find(({ filterId }) => filterId === filterIdsByPhotoId[photoId]);

  function selectFilter(filterId: string): void {
    const otherEntries = Object.entries(filterIdsByPhotoId).filter(([id]) => id !== photoId);
    const entries = filterId === NO_FILTER ? otherEntries : [...otherEntries, [photoId, filterId]];
    form.setValue('filterIdsByPhotoId', Object.fromEntries(entries), { shouldDirty: true });
  }

  return (
    <Column gap="sm">
      <Text variant="label">{t('photoFilter.label')}</Text>
      <ChoiceButtons
        label={t('photoFilter.label')}
        options={[
          ...filters.map(({ filterId, serial }, index) => ({
            value: filterId,
            label: serial.trim() || t('photoFilter.filter', { number: index + 1 }),
          })),
          { value: NO_FILTER, label: t('photoFilter.none') },
        ]}
        value={selectedFilter?.filterId ?? NO_FILTER}
        onChange={selectFilter}
      />
    </Column>
  );
}

interface PhotosSectionProps {
  form: JobForm;
  targetKey: string;
  /** The images of the job being edited. */
  uploadedImages?: JobImage[];
  failedPhotoIds?: string[];
}

export function PhotosSection(props: PhotosSectionProps): ReactElement {
  const { form, targetKey, uploadedImages = [], failedPhotoIds = [] } = props;
  const { control } = form;
  const { t } = useTranslation('new-job');
  const { localFiles } = useServices();
  const { field, fieldState } = useController({ control, name: 'photos' });
  const { field: uploadedField } = useController({ control, name: 'uploadedImageIds' });
  const filterIdsByPhotoId = useWatch({ control, name: 'filterIdsByPhotoId' });
  const filterIds = useWatch({
    control,
    name: 'filters',
    compute: (filters) => filters.map(({ filterId }) => filterId),
  });

  function createPickerPhoto(id: string, uri: string): PickerPhoto {
    if (failedPhotoIds.includes(id)) return { id, uri, badge: t('photos.notSent'), hasError: true };
    const number = filterIds.findIndex((filterId) => filterId === filterIdsByPhotoId[id]) + 1;
    return { id, uri, badge: number > 0 ? t('photoFilter.filter', { number }) : undefined };
  }

  function removePhoto(photoId: string): void {
    const removedPhoto = field.value.find((photo) => photo.id === photoId);
    uploadedField.onChange(uploadedField.value.filter((id) => id !== photoId));
    field.onChange(field.value.filter((photo) => photo !== removedPhoto));
    if (removedPhoto) void localFiles.deleteFile(removedPhoto.path);
  }

  const pickerPhotos = [
    ...uploadedImages
      .filter(({ id }) => uploadedField.value.includes(id))
      .map(({ id, url }) => createPickerPhoto(id, url)),
    ...field.value.map(({ id, path }) => createPickerPhoto(id, localFiles.getFileUri(path))),
  ];

  return (
    <Card
      title={t('photos.title')}
      accessory={t('countOfLimit', { current: pickerPhotos.length, limit: MAX_PHOTO_COUNT })}
    >
      <PhotoPicker
        targetKey={targetKey}
        photos={pickerPhotos}
        maxCount={MAX_PHOTO_COUNT}
        onAdd={(photo) => field.onChange([...form.getValues('photos'), photo])}
        onRemove={removePhoto}
        renderPhotoOptions={(photoId) => <PhotoFilterChoice form={form} photoId={photoId} />}
        error={fieldState.error?.message}
      />
      <Text variant="caption" color="textSecondary">
        {t(pickerPhotos.length > 0 ? 'photoFilter.hint' : 'photos.hint')}
      </Text>
    </Card>
  );
}
