import { MAX_COMMENT_PHOTO_COUNT, MAX_NOTE_LENGTH, MAX_PHOTO_BYTES } from '@sootline/api-client';

import { formatNumber } from '@/lib/format';

export const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** Return what stops a comment from being sent, in the admin's words. */
export function getDraftError(text: string, files: File[]): string | undefined {
  if (!text.trim() && files.length === 0) return 'Write a comment or add a photo.';
  if (text.trim().length > MAX_NOTE_LENGTH) {
    return `Use at most ${formatNumber(MAX_NOTE_LENGTH)} characters.`;
  }
  if (files.length > MAX_COMMENT_PHOTO_COUNT)
    return `Add at most ${MAX_COMMENT_PHOTO_COUNT} photos.`;
  for (const { name, type, size } of files) {
    if (!PHOTO_TYPES.includes(type)) return `${name} is not a JPEG, PNG or WebP photo.`;
    if (size > MAX_PHOTO_BYTES) return `${name} is larger than 10 MB.`;
  }
  return undefined;
}
