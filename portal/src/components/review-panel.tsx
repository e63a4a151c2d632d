import { Box, Group, Stack, Title } from '@mantine/core';
import type { ReactNode } from 'react';

import { Caption } from '@/components/ui/caption';

interface ReviewPanelProps {
  title: string;
  caption: string;
  status: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ReviewPanel({
  title,
  caption,
  status,
  footer,
  children,
}: ReviewPanelProps): ReactNode {
  return (
    <>
      <Stack style={{ overflowWrap: 'anywhere' }}>
        <Group justify="space-between" align="flex-start" wrap="nowrap" gap="sm">
          <Box miw={0}>
            <Title order={2}>{title}</Title>
            <Caption>{caption}</Caption>
          </Box>
          {status}
        </Group>
        {children}
      </Stack>
      <Box className="sticky-footer" pt={footer ? 'md' : 0} pb="lg">
        {footer}
      </Box>
    </>
  );
}
