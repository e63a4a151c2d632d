import { normalizeInput } from '@sootline/api-client';

/** Drop case, spaces and punctuation, so that "mh-12 ab" and "MH12AB" have the same key. */
export function toSearchKey(text: string): string {
  return normalizeInput(text)
    .toUpperCase()
    .replace(/[^\p{L}\p{N}\p{M}]/gu, '');
}

export function matchesSearch(text: string, search: string): boolean {
  return toSearchKey(text).includes(toSearchKey(search));
}
