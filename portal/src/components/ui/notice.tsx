import { Box, Group, Text } from '@mantine/core';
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
      wrap="nowrap"
      align={action ? 'center' : 'flex-start'}
      gap={10}
      px={14}
      py="sm"
      bdrs="md"
      bg={tones[tone].background}
      c={tones[tone].text}
    >
      <Icon name={TONE_ICONS[tone]} />
      <Box flex={1} miw={0}>
        <Text size="sm" fw={600}>
          {title}
        </Text>
        {children && (
          <Text size="sm" c="bright">
            {children}
          </Text>
        )}
      </Box>
      {action}
    </Group>
  );
}
