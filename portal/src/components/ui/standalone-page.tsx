import { Center, Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

import { Card } from './card';
import { Logo } from './logo';

interface StandalonePageProps {
  title: string;
  description: string;
  children: ReactNode;
}

/** A centred card for pages that have no sidebar. */
export function StandalonePage({ title, description, children }: StandalonePageProps): ReactNode {
  return (
    <Center component="main" mih="100dvh" p="lg">
      <title>{`${title} · Sootline`}</title>
      <Stack w={420} maw="100%" gap={24}>
        <Group justify="center" gap="sm">
          <Logo size={48} />
          <Text fz={28} fw={700} lts="-0.02em">
            Sootline
          </Text>
        </Group>
        <Card p="xl">
          <Stack gap="lg">
            <div>
              <Title order={1} size="h2">
                {title}
              </Title>
              <Text c="dimmed" mt={4}>
                {description}
              </Text>
            </div>
            {children}
          </Stack>
        </Card>
        <Text size="sm" c="dimmed" ta="center">
          Every filter, from pickup to proof.
        </Text>
      </Stack>
    </Center>
  );
}
