import { Center, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

import { colors } from '@/theme/tokens';

import { Icon, type IconName } from './icon';

export interface MessageStateProps {
  icon: IconName;
  title: string;
  description: string;
  action?: ReactNode;
}

/** Replaces content that is empty or failed to load. */
export function MessageState({ icon, title, description, action }: MessageStateProps): ReactNode {
  return (
    <Stack align="center" gap="xs" px="lg" py={56} ta="center">
      <Center w={88} h={88} mb="xs" bdrs="xl" bg={colors.accentTint}>
        <Icon name={icon} size={40} />
      </Center>
      <Title order={2}>{title}</Title>
      <Text c="dimmed" maw={420} mb="xs" style={{ textWrap: 'balance' }}>
        {description}
      </Text>
      {action}
    </Stack>
  );
}
