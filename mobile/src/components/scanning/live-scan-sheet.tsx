import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Sheet, Text } from '@/components/ui';
import { rankSerialCandidates } from '@/lib/serial-candidates';
import { useServices } from '@/services/services-context';
import { colors, radii } from '@/theme';

import { ScanErrorNotice } from './scan-error-notice';
import { useCameraPermission } from './use-camera-permission';

interface LiveScanSheetProps {
  isOpen: boolean;
  onScan: (serial: string) => void;
  onClose: () => void;
}

/** Shows the camera until it sees a barcode with a serial. */
export function LiveScanSheet({ isOpen, onScan, onClose }: LiveScanSheetProps): ReactElement {
  const { t } = useTranslation('scan');

  // The camera still reports barcodes during the sheet's exit animation.
  function reportWhileOpen(serial: string): void {
    if (isOpen) onScan(serial);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('live.title')}>
      <LiveScanner onScan={reportWhileOpen} />
      <Button variant="text" label={t('typeInstead')} onPress={onClose} />
    </Sheet>
  );
}

function LiveScanner({ onScan }: Pick<LiveScanSheetProps, 'onScan'>): ReactElement {
  const { t } = useTranslation('scan');
  const { BarcodeCamera } = useServices().scanner;
  const isCameraGranted = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [hasSeenOtherBarcode, setHasSeenOtherBarcode] = useState(false);

  function readBarcode(content: string): void {
    const [serial] = rankSerialCandidates([content]);
    if (serial) onScan(serial);
    else setHasSeenOtherBarcode(true);
  }

  if (hasCameraFailed) {
    return <ScanErrorNotice error="camera_unavailable" onRetry={() => setHasCameraFailed(false)} />;
  }
  if (isCameraGranted === false) return <ScanErrorNotice error="camera_denied" />;
  return (
    <>
      <View style={styles.viewfinder}>
        {isCameraGranted && (
          <BarcodeCamera
            isTorchOn={isTorchOn}
            onScan={readBarcode}
            onError={() => setHasCameraFailed(true)}
          />
        )}
        <View style={styles.target} />
      </View>
      <Text aria-live="polite" align="center" color="textSecondary">
        {t(hasSeenOtherBarcode ? 'live.notSerial' : 'live.hint')}
      </Text>
      <Button
        variant="secondary"
        icon={isTorchOn ? 'torchOff' : 'torch'}
        label={t(isTorchOn ? 'live.torchOff' : 'live.torchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.viewerBackground,
  },
  target: {
    width: '76%',
    height: '46%',
    borderWidth: 3,
    borderRadius: radii.md,
    borderColor: colors.accent,
  },
});
