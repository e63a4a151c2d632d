import { getTextStyle, typography, type TextVariant } from './typography';

const variants = Object.keys(typography) as TextVariant[];

test('Latin text keeps its variant', () => {
  expect(getTextStyle('title', 'MH 14 HG 0937')).toEqual(typography.title);
});

test('a Devanagari name in English text selects the Devanagari font of the same weight', () => {
  expect(getTextStyle('label', 'Checked by रवि').fontFamily).toBe('NotoSansDevanagari_600SemiBold');
});

test.each(variants)('a Devanagari %s line is taller than the font’s 1.304 em', (variant) => {
  const { fontSize, lineHeight } = getTextStyle(variant, 'फ़िल्टर');

  expect(lineHeight).toBeGreaterThan(fontSize * 1.304);
});
