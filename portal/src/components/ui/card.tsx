import { Paper, type PaperProps } from '@mantine/core';
import type { PropsWithChildren } from 'react';

export function Card(props: PropsWithChildren<PaperProps>) {
  return <Paper withBorder radius="lg" {...props} />;
}
