import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

/** Stands in place of a missing value or an empty list. */
export function EmptyText({ children }: { children: string }): ReactNode {
  return (
    <Text size="sm" c="dimmed">
      {children}
    </Text>
  );
}
