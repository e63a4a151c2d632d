import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useImportedPhotos } from '@/hooks/use-imported-photos';
import type { LocalPhoto } from '@/services/local-photos';
import type { PhotoSource } from '@/services/photos';
import { useServices } from '@/services/services-context';
import type { PhotoImportError } from '@/stores/drafts/photo-imports';
import { useSubmissionStores } from '@/stores/submission-queue-context';
import { colors, MAX_FIXED_FONT_SCALE, spacing } from '@/theme';

import { PhotoSourceButtons } from './photo-source-buttons';
import { PhotoTile, photoTileStyle } from './photo-tile';
import type { PhotoTileProps } from './photo-tile';
import { FormPhotoViewer } from './photo-viewer/form-photo-viewer';
import { Column, FieldError, Icon, Notice, Row, Sheet, Text, Touchable } from './ui';

export type PickerPhoto = { id: string } & Pick<PhotoTileProps, 'uri' | 'badge' | 'hasError'>;

interface PhotoPickerProps {
  /** Identifies this form across restarts, so that a photo taken as the app ended reaches it. */
  targetKey: string;
  photos: PickerPhoto[];
  maxCount: number;
  /** Receives a resized photo in durable storage. The caller deletes its file when done. */
  onAdd: (photo: LocalPhoto) => void;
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
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);
  const viewerPhotos = photos.map(({ id, uri }, index) => ({
    id,
    uri,
    label: t('photos.photo', { number: index + 1 }),
  }));
  const viewedIndex = photos.findIndex(({ id }) => id === viewedPhotoId);
  const viewedPhoto = viewerPhotos[viewedIndex];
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

  function openViewer(photoId: string): void {
    setViewedPhotoId(photoId);
    setIsViewerOpen(true);
  }

  function removePhoto(photoId: string): void {
    setViewedPhotoId(null);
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
            onPress={() => openViewer(id)}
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
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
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
        <PhotoSourceButtons activeSource={activeSource} onSelect={importPhotos} />
      </Sheet>
      {viewedPhoto && (
        <FormPhotoViewer
          isOpen={isViewerOpen}
          title={viewedPhoto.label}
          photos={viewerPhotos}
          index={viewedIndex}
          options={renderPhotoOptions?.(viewedPhoto.id)}
          onPhotoChange={setViewedPhotoId}
          onRemove={() => removePhoto(viewedPhoto.id)}
          onClose={() => setIsViewerOpen(false)}
        />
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
});
