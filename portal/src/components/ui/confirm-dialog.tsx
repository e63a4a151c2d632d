import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useApiForm } from '@/hooks/use-api-form';

import { FormDialog } from './form-dialog';
import { showSuccessToast } from './toast';

interface ConfirmDialogProps {
  title: string;
  confirmLabel: string;
  successMessage: string;
  isDestructive?: boolean;
  send: () => Promise<unknown>;
  onClose: () => void;
  /** The consequences of confirming. */
  children: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { confirmLabel, successMessage, send, children, ...dialogProps } = props;
  const { submission } = useApiForm({
    initialValues: {},
    schema: z.object({}),
    send,
    onSuccess: () => {
      showSuccessToast(successMessage);
      dialogProps.onClose();
    },
  });

  return (
    <FormDialog {...dialogProps} submitLabel={confirmLabel} submission={submission}>
      <Text>{children}</Text>
    </FormDialog>
  );
}
