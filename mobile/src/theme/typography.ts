// A package's root would bundle all of its font files.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_500Medium,
  NotoSansDevanagari_600SemiBold,
  NotoSansDevanagari_700Bold,
};

// Each weight is its own family, because Android ignores fontWeight for fonts loaded at run time.
export const typography = {
  brand: { fontFamily: 'Inter_700Bold', fontSize: 36, lineHeight: 44, letterSpacing: -1 },
  display: { fontFamily: 'Inter_700Bold', fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 20, lineHeight: 27, letterSpacing: -0.3 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 16, lineHeight: 23 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 22 },
  button: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 22 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 12, lineHeight: 18 },
  badge: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 18 },
} as const satisfies Record<string, TextStyle & { fontFamily: keyof typeof fontAssets }>;

export type TextVariant = keyof typeof typography;

const DEVANAGARI_PATTERN = /[\u0900-\u097F]/;
const DEVANAGARI_FONT_FAMILIES = {
  Inter_400Regular: 'NotoSansDevanagari_400Regular',
  Inter_500Medium: 'NotoSansDevanagari_500Medium',
  Inter_600SemiBold: 'NotoSansDevanagari_600SemiBold',
  Inter_700Bold: 'NotoSansDevanagari_700Bold',
} as const satisfies Record<string, keyof typeof fontAssets>;
// The font needs 1.3 em for the marks above and below its letters, and Android clips what overflows.
const DEVANAGARI_LINE_HEIGHT_RATIO = 1.5;

/**
 * Return the style of `variant` for the script of `text`. Inter has no Devanagari, and React Native
 * takes one font family. The script decides, not the language: a name can be in either.
 */
export function getTextStyle(variant: TextVariant, text: string): TextStyle {
  const style = typography[variant];
  if (!DEVANAGARI_PATTERN.test(text)) return style;
  // No letterSpacing: it breaks the line that joins the letters of a word.
  return {
    fontFamily: DEVANAGARI_FONT_FAMILIES[style.fontFamily],
    fontSize: style.fontSize,
    lineHeight: Math.max(
      style.lineHeight,
      Math.floor(style.fontSize * DEVANAGARI_LINE_HEIGHT_RATIO),
    ),
  };
}

export const MAX_FONT_SCALE = 2;

/** For headers, footers, tabs and search fields, which are fixed and would crowd out content. */
export const MAX_FIXED_FONT_SCALE = 1.4;
