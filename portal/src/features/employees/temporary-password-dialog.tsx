import { Button, Group, Stack, Text } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import type { CreatedEmployee } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { colors } from '@/theme/tokens';

interface TemporaryPasswordDialogProps {
  employee: CreatedEmployee;
  onClose: () => void;
}

/** Only Done closes it, because the password cannot be shown again. */
export function TemporaryPasswordDialog({
  employee,
  onClose,
}: TemporaryPasswordDialogProps): ReactNode {
  const clipboard = useClipboard();

  return (
    <Dialog
      title={`Temporary password for ${employee.name}`}
      onClose={onClose}
      withCloseButton={false}
      closeOnEscape={false}
      closeOnClickOutside={false}
    >
      <Stack>
        <Text>
          They sign in to {employee.role === 'admin' ? 'this portal' : 'the Sootline app'} as{' '}
          <b>{employee.email}</b> with this password, then choose their own.
        </Text>
        <Group justify="space-between" p="md" bdrs="md" bg={colors.background}>
          <Text component="code" size="xl" fw={700} ff="monospace" style={{ userSelect: 'all' }}>
            {employee.temporary_password}
          </Text>
          <Button
            variant="default"
            leftSection={<Icon name={clipboard.copied ? 'check' : 'contentCopy'} />}
            onClick={() => clipboard.copy(employee.temporary_password)}
          >
            {clipboard.copied ? 'Copied' : 'Copy'}
          </Button>
        </Group>
        {clipboard.error && (
          <Notice
            tone="danger"
            title="Could not copy it. Select the password and copy it yourself."
          />
        )}
        <Notice tone="warning" title="You will not see this password again">
          Pass it on now. It works for 7 days.
        </Notice>
        <Button onClick={onClose}>Done</Button>
      </Stack>
    </Dialog>
  );
}
