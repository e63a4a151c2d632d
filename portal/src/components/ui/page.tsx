import { Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface PageProps {
  title: string;
  subtitle: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, subtitle, actions, children }: PageProps): ReactNode {
  return (
    <Stack gap={18}>
      <title>{`${title} · Sootline`}</title>
      <Group justify="space-between" gap="sm">
        <div>
          <Title order={1}>{title}</Title>
          <Text c="dimmed">{subtitle}</Text>
        </div>
        <Group gap="sm">{actions}</Group>
      </Group>
      {children}
    </Stack>
  );
}
