import { useEffect, useEffectEvent } from 'react';

import type { BarcodeCameraProps, ScannerService } from '@/services/scanner';

import { DENIED_SOURCE_KEY, UNAVAILABLE_SOURCE_KEY } from './photos';

/** Set this localStorage key to the lines that every scanned photo is to contain. */
const SCANNED_TEXT_KEY = 'scannedText';

/** Shows no picture. Pasting text while it is open stands in for a barcode in view. */
function BarcodeCamera({ onScan, onError }: BarcodeCameraProps): null {
  useEffect(() => {
    if (localStorage.getItem(UNAVAILABLE_SOURCE_KEY) === 'camera') onError();
  }, [onError]);

  const scanPastedText = useEffectEvent((event: ClipboardEvent) =>
    onScan(event.clipboardData?.getData('text') ?? ''),
  );
  useEffect(() => {
    const listener = (event: ClipboardEvent): void => scanPastedText(event);
    document.addEventListener('paste', listener);
    return () => document.removeEventListener('paste', listener);
  }, []);
  return null;
}

/** Recognises nothing itself: expo-camera's web scanner would load its decoder from a CDN. */
export const browserScanner: ScannerService = {
  readBarcodes: async () => [],
  readText: async () => [localStorage.getItem(SCANNED_TEXT_KEY) ?? ''],
  hasCameraPermission: async () => localStorage.getItem(DENIED_SOURCE_KEY) !== 'camera',
  requestCameraPermission: () => browserScanner.hasCameraPermission(),
  BarcodeCamera,
};
