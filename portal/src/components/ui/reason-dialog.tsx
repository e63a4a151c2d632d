import { Textarea } from '@mantine/core';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useApiForm } from '@/hooks/use-api-form';
import { createTextSchema } from '@/lib/field-schemas';

import { FormDialog } from './form-dialog';
import { showSuccessToast } from './toast';

const MAX_REASON_LENGTH = 2000;
const reasonSchema = z.object({ reason: createTextSchema('Give a reason.', MAX_REASON_LENGTH) });

interface ReasonDialogProps {
  title: string;
  submitLabel: string;
  /** Tells the admin who will read the reason. */
  hint: string;
  successMessage: string;
  send: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Confirms a destructive action that needs a reason. */
export function ReasonDialog({
  hint,
  successMessage,
  send,
  ...dialogProps
}: ReasonDialogProps): ReactNode {
  const { form, submission } = useApiForm({
    initialValues: { reason: '' },
    schema: reasonSchema,
    send: ({ reason }) => send(reason),
    onSuccess: () => {
      showSuccessToast(successMessage);
      dialogProps.onClose();
    },
  });

  return (
    <FormDialog {...dialogProps} submission={submission} isDestructive>
      <Textarea
        label="Reason"
        description={hint}
        rows={4}
        resize="vertical"
        data-autofocus
        {...form.getInputProps('reason')}
      />
    </FormDialog>
  );
}
