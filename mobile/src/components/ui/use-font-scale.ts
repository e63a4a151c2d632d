import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme';

/** Above this, a long word no longer fits half of a small phone's width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.15;

/** The limit for every `Text` in a region. A header and a footer lower it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Return the factor by which the system's text size enlarges `Text`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
}

/** Return whether text that normally stands side by side must stack. */
export function useIsLargeText(): boolean {
  return useFontScale() > MAX_TWO_COLUMN_FONT_SCALE;
}
