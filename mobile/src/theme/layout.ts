import type { ViewStyle } from 'react-native';

import { colors } from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export type SpacingName = keyof typeof spacing;

export const radii = { sm: 10, md: 14, lg: 20, full: 999 } as const;

export const sizes = {
  gutter: spacing.xl,
  control: 52,
  touchTarget: 48,
  maxContentWidth: 720,
} as const;

export const shadows = { floating: '0 6px 16px rgba(17, 24, 39, 0.24)' } as const;

/** Component tokens: styles that several primitives share. */
export const componentStyles = {
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: sizes.gutter,
  },
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The padding gives up the width that the border gains, so that selection moves no content.
  selectedCard: { padding: spacing.lg - 1, borderWidth: 2, borderColor: colors.primary },
  control: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.md,
  },
  outlined: { borderWidth: 1, borderColor: colors.controlBorder, backgroundColor: colors.surface },
} as const satisfies Record<string, ViewStyle>;
