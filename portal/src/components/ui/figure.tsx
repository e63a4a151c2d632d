import { Box, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { colors } from '@/theme/tokens';

import { Caption } from './caption';

export function Figure({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <Box px="sm" py={10} bdrs="md" bg={colors.inset}>
      <Text size="xl" fw={700} style={{ fontVariantNumeric: 'tabular-nums' }}>
        {value}
      </Text>
      <Caption>{label}</Caption>
    </Box>
  );
}
