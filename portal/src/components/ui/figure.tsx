import { Box, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { colors } from '@/theme/tokens';

export function Figure({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <Box px="sm" py={10} bdrs="md" bg={colors.inset}>
      <Text size="xl" fw={700} style={{ fontVariantNumeric: 'tabular-nums' }}>
        {value}
      </Text>
      <Text size="xs" fw={500} c="dimmed">
        {label}
      </Text>
    </Box>
  );
}
