import { encodeResizedJpeg } from '@/services/device/resized-jpeg';
import type { PhotoService } from '@/services/photos';

import { readBlob } from './local-files';

/** Set this localStorage key to `camera` or `gallery` to preview a denied permission. */
export const DENIED_SOURCE_KEY = 'deniedPhotoSource';
/** Set this localStorage key to `camera` or `gallery` to preview a source that does not open. */
export const UNAVAILABLE_SOURCE_KEY = 'unavailablePhotoSource';

function openFileChooser(isMultiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = isMultiple;
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}

/** Opens the browser's file chooser for both the camera and the gallery. */
export const browserPhotos: PhotoService = {
  async selectPhotos(source, limit) {
    if (localStorage.getItem(DENIED_SOURCE_KEY) === source) return { status: 'denied' };
    if (localStorage.getItem(UNAVAILABLE_SOURCE_KEY) === source) {
      throw new Error(`${UNAVAILABLE_SOURCE_KEY} is set to "${source}".`);
    }
    const files = await openFileChooser(source === 'gallery' && limit > 1);
    return { status: 'selected', uris: files.map((file) => URL.createObjectURL(file)) };
  },

  takePendingPhotoUris: async () => [],

  async resizePhoto(sourceUri) {
    const uri = await encodeResizedJpeg(sourceUri);
    return { uri, byteCount: (await readBlob(uri)).size };
  },
};
