export const MAX_PHOTO_EDGE_PIXELS = 2000;
export const PHOTO_JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'gallery';

/** `uris` is empty when the user cancels. */
export type PhotoSelection = { status: 'selected'; uris: string[] } | { status: 'denied' };

/** A JPEG in temporary storage, which the system may clear at any time. */
export type ResizedPhoto = { uri: string; byteCount: number };

export type PhotoService = {
  /** Request the permission for `source`, then let the user take or choose up to `limit` photos. */
  selectPhotos(source: PhotoSource, limit: number): Promise<PhotoSelection>;
  /** Return, once, the selection that finished after Android had destroyed the app's activity. */
  takePendingPhotoUris(): Promise<string[]>;
  /** Encode the image at `uri` as an upright JPEG within `MAX_PHOTO_EDGE_PIXELS`. */
  resizePhoto(uri: string): Promise<ResizedPhoto>;
};
