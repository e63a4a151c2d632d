import { Paper, type PaperProps } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';

export function Card(props: PropsWithChildren<PaperProps>): ReactNode {
  return <Paper withBorder radius="lg" {...props} />;
}
