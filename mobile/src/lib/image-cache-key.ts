/** The server ends an image's URL with `:<timestamp>:<signature>`, which differs in each response. */
const SIGNATURE_PATTERN = /:\w+:[\w-]+$/;

/** Return a key that outlasts the signature, and still tells a thumbnail from its original. */
export function getImageCacheKey(url: string): string {
  return url.replace(SIGNATURE_PATTERN, '');
}
