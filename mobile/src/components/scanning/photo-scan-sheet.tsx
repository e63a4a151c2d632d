import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhotoSourceButtons } from '@/components/photo-source-buttons';
import { Button, Card, Chip, Divider, ListRow, Sheet, Text } from '@/components/ui';
import type { PhotoSource } from '@/services/photos';
import { useServices } from '@/services/services-context';
import { useSubmissionStores } from '@/stores/submission-queue-context';
import { colors, radii } from '@/theme';

import { readSerialsFromPhoto } from './read-serials';
import { ScanErrorNotice } from './scan-error-notice';
import { useCameraPermission } from './use-camera-permission';

interface PhotoScanSheetProps {
  isOpen: boolean;
  onSelect: (serial: string) => void;
  onClose: () => void;
}

/** Reads a photo of a serial plate and lets the user pick the serial. */
export function PhotoScanSheet({ isOpen, onSelect, onClose }: PhotoScanSheetProps): ReactElement {
  const { t } = useTranslation('scan');

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('photo.title')}>
      <PhotoScanner onSelect={onSelect} />
      <Button variant="text" label={t('typeInstead')} onPress={onClose} />
    </Sheet>
  );
}

function PhotoScanner({ onSelect }: Pick<PhotoScanSheetProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation('scan');
  const services = useServices();
  const { photoImports } = useSubmissionStores();
  const isCameraGranted = useCameraPermission();
  const scan = useMutation({
    mutationFn: async (source: PhotoSource) => {
      await photoImports.clearTarget();
      return readSerialsFromPhoto(services, source);
    },
  });
  const photo = scan.data?.photo;

  function getError() {
    if (scan.isIdle) return isCameraGranted === false ? 'camera_denied' : undefined;
    return scan.isError ? 'unreadable' : scan.data?.error;
  }

  const error = getError();
  return (
    <>
      <Text color="textSecondary">{t(photo ? 'candidates.hint' : 'photo.hint')}</Text>
      {error && <ScanErrorNotice error={error} />}
      {photo ? (
        <>
          <Image source={photo.uri} contentFit="contain" style={styles.photo} />
          <Card>
            {photo.candidates.map((serial, index) => (
              <Fragment key={serial}>
                {index > 0 && <Divider />}
                <ListRow
                  title={serial}
                  trailing={
                    index === 0 ? <Chip tone="success" label={t('candidates.best')} /> : null
                  }
                  onPress={() => onSelect(serial)}
                />
              </Fragment>
            ))}
          </Card>
          <Button variant="secondary" icon="scan" label={t('photo.again')} onPress={scan.reset} />
        </>
      ) : (
        <PhotoSourceButtons
          activeSource={scan.isPending ? scan.variables : null}
          onSelect={scan.mutate}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 9, borderRadius: radii.md, backgroundColor: colors.viewerBackground },
});
