import { expect, it } from 'vitest';

import { getDraftError } from './comment-draft';

function createFile(name: string, type: string, size = 1) {
  return new File([new Uint8Array(size)], name, { type });
}

const PHOTO = createFile('core.jpg', 'image/jpeg');

it('accepts a photo without text', () => {
  expect(getDraftError('', [PHOTO])).toBeUndefined();
});

it.each([
  ['Write a comment or add a photo.', ' \n', []],
  ['Use at most 2,000 characters.', 'a'.repeat(2001), []],
  ['Add at most 4 photos.', '', Array(5).fill(PHOTO)],
  ['a.heic is not a JPEG, PNG or WebP photo.', '', [createFile('a.heic', 'image/heic')]],
  ['b.png is larger than 10 MB.', '', [createFile('b.png', 'image/png', 11_000_000)]],
])('reports "%s"', (expected, text, files) => {
  expect(getDraftError(text, files)).toBe(expected);
});
