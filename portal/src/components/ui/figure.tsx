import { Box, Text } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';

import { colors } from '@/theme/tokens';

import { Caption } from './caption';

export function Figure({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <Box px="sm" py={10} bdrs="md" bg={colors.inset}>
      <Text
        size="xl"
        fw={700}
        style={{ fontVariantNumeric: 'tabular-nums', overflowWrap: 'normal' }}
      >
        {value}
      </Text>
      <Caption style={{ overflowWrap: 'anywhere' }}>{label}</Caption>
    </Box>
  );
}

/** Figures of equal width, except where a value needs more. */
export function FigureRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Box display="grid" style={{ gridAutoFlow: 'column', gridAutoColumns: '1fr', gap: 8 }}>
      {children}
    </Box>
  );
}
