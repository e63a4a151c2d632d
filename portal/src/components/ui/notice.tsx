import { alpha, Box, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { tones, type Tone } from '@/theme/tokens';

import { Icon, type IconName } from './icon';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  progress: 'info',
  success: 'checkCircle',
  warning: 'warning',
  danger: 'error',
};

interface NoticeProps {
  tone: Tone;
  title: string;
  children?: ReactNode;
  action?: ReactNode;
}

export function Notice({ tone, title, children, action }: NoticeProps): ReactNode {
  return (
    <Group
      role={tone === 'danger' ? 'alert' : 'note'}
      gap={10}
      px={14}
      py="sm"
      bd={`1px solid ${alpha(tones[tone].text, 0.14)}`}
      bdrs="md"
      bg={tones[tone].background}
      c={tones[tone].text}
    >
      <Group flex="1 1 220px" miw={0} gap={10} align="flex-start" wrap="nowrap">
        <Icon name={TONE_ICONS[tone]} />
        <Box miw={0} style={{ overflowWrap: 'anywhere' }}>
          <Text size="sm" fw={600}>
            {title}
          </Text>
          {children && (
            <Text size="sm" c="bright">
              {children}
            </Text>
          )}
        </Box>
      </Group>
      {action}
    </Group>
  );
}
