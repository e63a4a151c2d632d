import { View } from 'react-native';

import type { ScannerService } from '@/services/scanner';

import type { FakePhotos } from './photos';

export type FakeScanner = ScannerService & {
  /** The barcodes in every photo. */
  barcodes: string[];
  /** The text in every photo. */
  textLines: string[];
};

/** The camera permission is that of `photos`. Tests fire `scan` and `error` on `barcode-camera`. */
export function createFakeScanner(photos: FakePhotos): FakeScanner {
  const scanner: FakeScanner = {
    barcodes: [],
    textLines: [],
    readBarcodes: async () => scanner.barcodes,
    readText: async () => scanner.textLines,
    hasCameraPermission: async () => !photos.deniedSources.includes('camera'),
    requestCameraPermission: () => scanner.hasCameraPermission(),
    BarcodeCamera: ({ isTorchOn }) => (
      <View testID="barcode-camera" aria-label={isTorchOn ? 'Torch is on' : 'Torch is off'} />
    ),
  };
  return scanner;
}
