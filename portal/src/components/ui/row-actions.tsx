import { ActionIcon, Group, Tooltip } from '@mantine/core';
import type { ReactNode } from 'react';

import { Icon, type IconName } from './icon';

export interface RowAction {
  label: string;
  icon: IconName;
  onClick: () => void;
}

interface RowActionsProps {
  /** Completes each button's accessible name: "Edit Chakan Service Centre". */
  subject: string;
  actions: RowAction[];
}

export function RowActions({ subject, actions }: RowActionsProps): ReactNode {
  return (
    <Group gap={4} wrap="nowrap" justify="flex-end">
      {/* Keyed by index, so that a button keeps focus when Deactivate becomes Reactivate. */}
      {actions.map(({ label, icon, onClick }, index) => (
        <Tooltip key={index} label={label}>
          <ActionIcon
            variant="subtle"
            color="gray"
            c="dimmed"
            size={40}
            aria-label={`${label} ${subject}`}
            onClick={onClick}
          >
            <Icon name={icon} />
          </ActionIcon>
        </Tooltip>
      ))}
    </Group>
  );
}
