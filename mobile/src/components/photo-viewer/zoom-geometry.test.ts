import { clampOffset, getZoomedOffset } from './zoom-geometry';

describe('clampOffset', () => {
  it('keeps an unzoomed photo centred', () => {
    expect(clampOffset(80, 1, 400)).toBe(0);
  });

  it.each([
    [500, 200],
    [-500, -200],
    [120, 120],
  ])('limits offset %d to %d at scale 2', (offset, expectedOffset) => {
    expect(clampOffset(offset, 2, 400)).toBe(expectedOffset);
  });
});

describe('getZoomedOffset', () => {
  it('keeps the content under the focal point stationary', () => {
    const focalPoint = 100;

    const offset = getZoomedOffset(0, focalPoint, 3);

    expect(focalPoint * 3 + offset).toBe(focalPoint);
  });
});
