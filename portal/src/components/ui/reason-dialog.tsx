import { Text, Textarea } from '@mantine/core';
import { MAX_NOTE_LENGTH } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useApiForm } from '@/hooks/use-api-form';
import { createTextSchema } from '@/lib/field-schemas';

import { FormDialog } from './form-dialog';
import { showSuccessToast } from './toast';

const reasonSchema = z.object({ reason: createTextSchema('Give a reason.', MAX_NOTE_LENGTH) });

interface ReasonDialogProps {
  title: string;
  /** What confirming does, where the title does not say. */
  effect?: string;
  submitLabel: string;
  dismissLabel?: string;
  /** Tells the admin who will read the reason. */
  hint: string;
  successMessage: string;
  send: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Confirms a destructive action that needs a reason. */
export function ReasonDialog({
  effect,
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
      {effect && <Text>{effect}</Text>}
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
