import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useApiForm } from '@/hooks/use-api-form';

import { FormDialog } from './form-dialog';

interface ConfirmDialogProps<Result> {
  title: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isSubmitDisabled?: boolean;
  send: () => Promise<Result>;
  /** Reports the result, and closes or replaces the dialog. */
  onSuccess: (result: Result) => void;
  onClose: () => void;
  /** The consequences of confirming. */
  children: ReactNode;
}

export function ConfirmDialog<Result>(props: ConfirmDialogProps<Result>): ReactNode {
  const { confirmLabel, send, onSuccess, children, ...dialogProps } = props;
  const { submission } = useApiForm({ initialValues: {}, schema: z.object({}), send, onSuccess });

  return (
    <FormDialog {...dialogProps} submitLabel={confirmLabel} submission={submission}>
      <Text component="div">{children}</Text>
    </FormDialog>
  );
}
