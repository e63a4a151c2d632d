import type { ComponentType } from 'react';

export interface BarcodeCameraProps {
  isTorchOn: boolean;
  /** Called repeatedly while a barcode is in view. */
  onScan: (content: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

/** Reads serial plates on the device, without a connection. */
export interface ScannerService {
  /** Return the content of each barcode in the upright image at `uri`. */
  readBarcodes(uri: string): Promise<string[]>;
  /** Return the text in the upright image at `uri`. One item can hold several lines. */
  readText(uri: string): Promise<string[]>;
  hasCameraPermission(): Promise<boolean>;
  /** Prompt if the system still allows it, and return whether the permission is granted. */
  requestCameraPermission(): Promise<boolean>;
  /** The back camera's preview, which fills its parent. It needs the camera permission. */
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
}
