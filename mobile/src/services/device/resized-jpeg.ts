import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { MAX_PHOTO_EDGE_PIXELS, PHOTO_JPEG_QUALITY } from '../photos';

/** Encode the image at `sourceUri` as a JPEG in the cache directory, and return its URI. */
export async function encodeResizedJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    // The picker's dimensions can be 0 or ignore EXIF rotation; the decoded image's are exact.
    const decodedImage = await context.renderAsync();
    const { width, height } = decodedImage;
    decodedImage.release();
    if (Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS) {
      context.resize({ [width > height ? 'width' : 'height']: MAX_PHOTO_EDGE_PIXELS });
    }
    const image = await context.renderAsync();
    const result = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY })
      .finally(() => image.release());
    return result.uri;
  } finally {
    // A decoded 12-megapixel photo holds 48 MB, which the garbage collector frees too late.
    context.release();
  }
}
