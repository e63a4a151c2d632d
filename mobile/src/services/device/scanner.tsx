import { Camera, CameraView, scanFromURLAsync } from 'expo-camera';
import type { BarcodeScanningResult, BarcodeType } from 'expo-camera';
import { extractTextFromImage } from 'expo-text-extractor';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { BarcodeCameraProps, ScannerService } from '../scanner';

// The formats of industrial labels. With the retail formats on, a filter's mesh decodes as digits.
const BARCODE_TYPES: BarcodeType[] = ['qr', 'datamatrix', 'code128', 'code39', 'pdf417'];

/** On Android `data` is a display value, which can omit the separators between a label's fields. */
function getContent({ raw, data }: BarcodeScanningResult): string {
  return raw ?? data;
}

function BarcodeCamera({ isTorchOn, onScan, onError }: BarcodeCameraProps): ReactElement {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
      onBarcodeScanned={(result) => onScan(getContent(result))}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceScanner: ScannerService = {
  // iOS finds only QR codes in a still image.
  readBarcodes: async (uri) => (await scanFromURLAsync(uri, BARCODE_TYPES)).map(getContent),
  readText: extractTextFromImage,
  hasCameraPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  BarcodeCamera,
};
