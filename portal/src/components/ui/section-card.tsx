import { Group, Stack, Title } from '@mantine/core';
import type { ReactNode } from 'react';

import { Card } from './card';

interface SectionCardProps {
  title: string;
  /** Stands opposite the title. */
  aside?: ReactNode;
  children: ReactNode;
}

export function SectionCard({ title, aside, children }: SectionCardProps): ReactNode {
  return (
    <Card p="lg" miw={0}>
      <Stack component="section" aria-label={title} gap="sm" h="100%">
        <Group justify="space-between" gap="xs">
          <Title order={2} size="h3" lts={0} style={{ overflowWrap: 'anywhere' }}>
            {title}
          </Title>
          {aside}
        </Group>
        {children}
      </Stack>
    </Card>
  );
}
