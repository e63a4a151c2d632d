import { Children, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, getTextStyle, type ColorName, type TextVariant } from '@/theme';

import { MaxFontScaleContext } from './use-font-scale';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width. */
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const maxFontScale = use(MaxFontScaleContext);
  const text = Children.toArray(textProps.children)
    .filter((child) => typeof child === 'string')
    .join('');

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        getTextStyle(variant, text),
        { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0 },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
