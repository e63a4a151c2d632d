import { Text, type TextProps } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';

export function Caption(props: PropsWithChildren<TextProps>): ReactNode {
  return <Text size="xs" fw={500} c="dimmed" {...props} />;
}
