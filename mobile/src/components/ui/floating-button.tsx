import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_FIXED_FONT_SCALE, radii, shadows, sizes, spacing } from '@/theme';

import { Button, type ButtonProps } from './button';
import { useToastClearance } from './toast';
import { MaxFontScaleContext } from './use-font-scale';

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.control + 2 * spacing.lg;

export function FloatingButton(
  props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>,
): ReactElement {
  useToastClearance(sizes.control + spacing.lg);
  return (
    <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
      <Button {...props} style={styles.button} />
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: sizes.gutter,
    bottom: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.lg,
    boxShadow: shadows.floating,
  },
});
