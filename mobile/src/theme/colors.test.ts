import { colors, tones, type ColorName } from './colors';

function getLuminance(name: ColorName) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(colors[name].slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function getContrastRatio(first: ColorName, second: ColorName) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each<[ColorName, ColorName]>([
  ['text', 'accent'],
  ['textSecondary', 'disabled'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['danger', 'background'],
  ...Object.values(tones).map((tone): [ColorName, ColorName] => [tone.foreground, tone.background]),
])('%s on %s has a contrast of at least 4.5', (foreground, background) => {
  expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
});
