import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useImportedPhotos } from '@/hooks/use-imported-photos';
import type { LocalPhoto } from '@/services/local-photos';
import type { PhotoSource } from '@/services/photos';
import { useServices } from '@/services/services-context';
import type { PhotoImportError } from '@/stores/photo-imports';
import { useSubmissionStores } from '@/stores/submission-queue-context';
import { colors, radii, spacing } from '@/theme';

import { PhotoTile, photoTileStyle } from './photo-tile';
import type { PhotoTileProps } from './photo-tile';
import {
  Button,
  Column,
  FieldError,
  Icon,
  Notice,
  RemoteImage,
  Row,
  Sheet,
  Text,
  Touchable,
} from './ui';

export type PickerPhoto = { id: string } & Pick<PhotoTileProps, 'uri' | 'badge' | 'hasError'>;

interface PhotoPickerProps {
  /** Identifies this form across restarts, so that a photo taken as the app ended reaches it. */
  targetKey: string;
  photos: PickerPhoto[];
  maxCount: number;
  /** Receives a resized photo in durable storage. The caller deletes its file when done. */
  onAdd: (photo: LocalPhoto) => void;
  /** Called after the user has confirmed. */
  onRemove: (photoId: string) => void;
  error?: string;
  /** Controls shown under the opened photo. */
  renderPhotoOptions?: (photoId: string) => ReactNode;
  /** Replaces the Add tile, and stands under the photos. */
  renderAddControl?: (addPhoto: () => void, canAdd: boolean) => ReactNode;
}

export function PhotoPicker(props: PhotoPickerProps): ReactElement {
  const { targetKey, photos, maxCount, onAdd, onRemove, error } = props;
  const { renderPhotoOptions, renderAddControl } = props;
  const { t } = useTranslation(['new-job', 'common']);
  const { linking } = useServices();
  const { photoImports } = useSubmissionStores();
  const pendingCount = useStore(photoImports.activity, (state) => state.pendingCount);
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [importError, setImportError] = useState<PhotoImportError | null>(null);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const openPhotoIndex = photos.findIndex((photo) => photo.id === openPhotoId);
  const openPhoto = photos[openPhotoIndex];
  const canAdd = pendingCount === 0 && photos.length < maxCount;
  const hasTiles = !renderAddControl || photos.length + pendingCount > 0;

  // The picker has closed by the time that its photos are being resized.
  if (isSourceSheetOpen && pendingCount > 0) setIsSourceSheetOpen(false);

  useImportedPhotos(targetKey, (photo) => {
    if (!photos.some(({ id }) => id === photo.id)) onAdd(photo);
  });

  function openSourceSheet(): void {
    setImportError(null);
    setIsSourceSheetOpen(true);
  }

  // The sheet stays open meanwhile: iOS dismisses a picker along with the modal that presented it.
  async function importPhotos(source: PhotoSource): Promise<void> {
    setActiveSource(source);
    setImportError(await photoImports.importPhotos(targetKey, source, maxCount - photos.length));
    setActiveSource(null);
    setIsSourceSheetOpen(false);
  }

  function removePhoto(photoId: string): void {
    setOpenPhotoId(null);
    onRemove(photoId);
  }

  return (
    <Column gap="sm">
      <Row wrap style={hasTiles ? styles.grid : styles.emptyGrid}>
        {photos.map(({ id, ...tileProps }, index) => (
          <PhotoTile
            key={id}
            imageId={id}
            {...tileProps}
            label={t('photos.viewOrRemove', { number: index + 1 })}
            cornerIcon="close"
            onPress={() => setOpenPhotoId(id)}
          />
        ))}
        {Array.from({ length: pendingCount }, (_, index) => (
          <View key={index} style={[styles.tile, styles.pendingTile]}>
            <ActivityIndicator aria-label={t('photos.adding')} color={colors.textSecondary} />
          </View>
        ))}
        {canAdd && !renderAddControl && (
          <Touchable
            aria-label={t('photos.addPhoto')}
            onPress={openSourceSheet}
            style={[styles.tile, styles.addTile, Boolean(error) && styles.invalidTile]}
          >
            <Icon name="addPhoto" size={24} color="textSecondary" />
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
              {t('photos.add')}
            </Text>
          </Touchable>
        )}
      </Row>
      <FieldError message={error} />
      {importError && (
        <Notice
          tone="warning"
          message={t(`photos.errors.${importError}`, { limit: maxCount })}
          action={
            importError.endsWith('_denied')
              ? { label: t('common:actions.openSettings'), onPress: linking.openSettings }
              : undefined
          }
        />
      )}
      {renderAddControl?.(openSourceSheet, canAdd)}
      <Sheet
        isOpen={isSourceSheetOpen}
        onClose={() => setIsSourceSheetOpen(false)}
        title={t('photos.addPhoto')}
      >
        {(['camera', 'gallery'] as const).map((source) => (
          <Button
            key={source}
            variant="secondary"
            icon={source}
            label={t(`photos.${source}`)}
            isBusy={activeSource === source}
            isDisabled={activeSource !== null}
            onPress={() => importPhotos(source)}
          />
        ))}
      </Sheet>
      {openPhoto && (
        <Sheet
          isOpen
          onClose={() => setOpenPhotoId(null)}
          title={t('photos.photo', { number: openPhotoIndex + 1 })}
          footer={
            <>
              <Button label={t('common:actions.done')} onPress={() => setOpenPhotoId(null)} />
              <Button
                variant="dangerText"
                icon="delete"
                label={t('photos.remove')}
                onPress={() => removePhoto(openPhoto.id)}
              />
            </>
          }
        >
          <RemoteImage
            imageId={openPhoto.id}
            url={openPhoto.uri}
            contentFit="contain"
            style={styles.preview}
          />
          {renderPhotoOptions?.(openPhoto.id)}
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.sm },
  emptyGrid: { display: 'none' },
  tile: { ...photoTileStyle, alignItems: 'center', justifyContent: 'center' },
  pendingTile: { backgroundColor: colors.disabled },
  addTile: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inputBorder },
  invalidTile: { borderWidth: 2, borderColor: colors.danger },
  preview: { aspectRatio: 4 / 3, borderRadius: radii.md, backgroundColor: colors.viewerBackground },
});
