import { render } from '@testing-library/react-native';
import { CameraView, scanFromURLAsync } from 'expo-camera';

import { deviceScanner } from './scanner';

jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null), scanFromURLAsync: jest.fn() }));
jest.mock('expo-text-extractor', () => ({ extractTextFromImage: jest.fn() }));

it("prefers Android's raw barcode content to its display value", async () => {
  (scanFromURLAsync as jest.Mock).mockResolvedValue([
    { data: 'P52SAB12', raw: 'P52\u001dSAB12' },
    { data: 'DPF-48213' },
  ]);

  expect(await deviceScanner.readBarcodes('file:///plate.jpg')).toEqual([
    'P52\u001dSAB12',
    'DPF-48213',
  ]);
});

it('passes the torch state to the camera', () => {
  render(<deviceScanner.BarcodeCamera isTorchOn onScan={jest.fn()} onError={jest.fn()} />);

  expect(jest.mocked(CameraView).mock.lastCall?.[0]).toMatchObject({ enableTorch: true });
});
