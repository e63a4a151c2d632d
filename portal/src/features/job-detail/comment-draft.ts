import { MAX_TEXT_LENGTH } from '@/lib/field-schemas';
import { formatNumber } from '@/lib/format';

const MAX_PHOTO_COUNT = 4;
const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** Return what stops a comment from being sent, in the admin's words. */
export function getDraftError(text: string, files: File[]): string | undefined {
  if (!text.trim() && files.length === 0) return 'Write a comment or add a photo.';
  if (text.trim().length > MAX_TEXT_LENGTH) {
    return `Use at most ${formatNumber(MAX_TEXT_LENGTH)} characters.`;
  }
  if (files.length > MAX_PHOTO_COUNT) return `Add at most ${MAX_PHOTO_COUNT} photos.`;
  for (const { name, type, size } of files) {
    if (!PHOTO_TYPES.includes(type)) return `${name} is not a JPEG, PNG or WebP photo.`;
    if (size > MAX_PHOTO_BYTES) return `${name} is larger than 10 MB.`;
  }
  return undefined;
}
