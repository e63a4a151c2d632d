import type { PhotoService, PhotoSource } from '@/services/photos';

import type { FakeLocalFiles } from './local-files';

// A grey 64x48 JPEG, which the real server accepts.
const JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/wAALCAAwAEABAREA/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/9oACAEBAAA/AIgAAAAAAAAAAAAAAAf/2Q==';

export function createJpegBytes(): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(JPEG_BASE64), (character) => character.charCodeAt(0));
}

export type FakePhotos = PhotoService & {
  /** Sources whose permission the user denies. */
  deniedSources: PhotoSource[];
  /** Number of photos that the user chooses in the gallery. 0 cancels it. */
  galleryPhotoCount: number;
  /** Make the next selection a pending result that never resolves, as when Android ends the app. */
  interruptNextSelection(): void;
};

export function createFakePhotos(localFiles: FakeLocalFiles): FakePhotos {
  let shouldInterrupt = false;
  let pendingUris: string[] = [];

  const photos: FakePhotos = {
    deniedSources: [],
    galleryPhotoCount: 1,
    interruptNextSelection() {
      shouldInterrupt = true;
    },
    async selectPhotos(source) {
      if (photos.deniedSources.includes(source)) return { status: 'denied' };
      const uris = Array.from({ length: source === 'camera' ? 1 : photos.galleryPhotoCount }, () =>
        localFiles.writeTemporaryFile(createJpegBytes()),
      );
      if (!shouldInterrupt) return { status: 'selected', uris };
      shouldInterrupt = false;
      pendingUris = uris;
      return new Promise(() => {});
    },
    takePendingPhotoUris: async () => pendingUris.splice(0),
    async resizePhoto(uri) {
      const content = localFiles.readFile(uri);
      return { uri: localFiles.writeTemporaryFile(content), byteCount: content.length };
    },
  };
  return photos;
}
