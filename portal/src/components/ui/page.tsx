import { Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

import { BackLink } from './back-link';
import { OutdatedNotice } from './outdated-notice';

interface PageProps {
  title: string;
  subtitle?: ReactNode;
  /** The list that this page is an item of. */
  parent?: { label: string; path: string };
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, subtitle, parent, actions, children }: PageProps): ReactNode {
  return (
    <Stack gap="section">
      <title>{`${title} · Sootline`}</title>
      <Group justify="space-between" gap="sm">
        <div style={{ flex: '1 1 160px', minWidth: 0, overflowWrap: 'anywhere' }}>
          {parent && <BackLink {...parent} />}
          <Title order={1}>{title}</Title>
          <Text component="div" c="dimmed">
            {subtitle}
          </Text>
        </div>
        <Group gap="xs">{actions}</Group>
      </Group>
      <OutdatedNotice />
      {children}
    </Stack>
  );
}
