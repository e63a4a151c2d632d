import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PhotoSelection, PhotoService } from '../photos';
import { encodeResizedJpeg } from './resized-jpeg';

const IOS_PICKER_DISMISSAL_MS = 600;

/**
 * On iOS, expo-image-picker resolves as its dismissal starts, and has no event for the end. A sheet
 * under the picker that is dismissed meanwhile can stay presented, and then blocks every touch.
 */
async function waitForPickerDismissal(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await new Promise((resolve) => setTimeout(resolve, IOS_PICKER_DISMISSAL_MS));
}

function getUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

async function takePhoto(): Promise<PhotoSelection> {
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };
  const result = await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] });
  await waitForPickerDismissal();
  return { status: 'selected', uris: getUris(result) };
}

async function choosePhotos(limit: number): Promise<PhotoSelection> {
  const permission = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  await waitForPickerDismissal();
  return { status: 'selected', uris: getUris(result) };
}

export const devicePhotos: PhotoService = {
  selectPhotos: (source, limit) => (source === 'camera' ? takePhoto() : choosePhotos(limit)),

  async takePendingPhotoUris() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? getUris(result) : [];
  },

  async resizePhoto(sourceUri) {
    const uri = await encodeResizedJpeg(sourceUri);
    return { uri, byteCount: new File(uri).size };
  },
};
