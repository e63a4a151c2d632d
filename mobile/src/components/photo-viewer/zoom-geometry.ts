export const MIN_SCALE = 1;
export const MAX_SCALE = 5;

/** Limit `offset` on one axis so that content at `scale` still covers a viewport of `length`. */
export function clampOffset(offset: number, scale: number, length: number): number {
  'worklet';
  const maxOffset = ((scale - 1) * length) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/**
 * Return the offset on one axis that keeps the content under `focalPoint` stationary when the
 * scale is multiplied by `scaleFactor`. `focalPoint` is measured from the viewport's centre.
 */
export function getZoomedOffset(offset: number, focalPoint: number, scaleFactor: number): number {
  'worklet';
  return focalPoint - (focalPoint - offset) * scaleFactor;
}
