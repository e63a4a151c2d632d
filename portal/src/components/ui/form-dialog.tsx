import { Button, Group } from '@mantine/core';
import { useState, type ReactNode } from 'react';

import type { FormSubmission } from '@/hooks/use-api-form';

import { Dialog } from './dialog';
import { Form } from './form';
import { Notice } from './notice';

interface FormDialogProps {
  title: string;
  submitLabel: string;
  /** Replaces "Cancel" where the action itself is a cancellation. */
  dismissLabel?: string;
  submission: FormSubmission;
  isDestructive?: boolean;
  isSubmitDisabled?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a dialog. It stays open while saving, and asks before discarding typed text. */
export function FormDialog(props: FormDialogProps): ReactNode {
  const { title, submitLabel, submission, isDestructive, isSubmitDisabled, onClose, children } =
    props;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    if (submission.isPending) return;
    if (submission.isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  const discardActions = (
    <>
      <Notice tone="warning" title="Discard what you have typed?" />
      <Group grow gap="xs">
        <Button variant="default" autoFocus onClick={() => setIsConfirmingDiscard(false)}>
          Keep editing
        </Button>
        <Button color="danger" onClick={onClose}>
          Discard
        </Button>
      </Group>
    </>
  );
  const submitActions = (
    <Group grow gap="xs">
      <Button variant="default" onClick={requestClose}>
        {props.dismissLabel ?? 'Cancel'}
      </Button>
      <Button
        type="submit"
        color={isDestructive ? 'danger' : undefined}
        disabled={isSubmitDisabled}
        loading={submission.isPending}
      >
        {submitLabel}
      </Button>
    </Group>
  );

  return (
    <Dialog title={title} onClose={requestClose}>
      <Form
        hasStickyFooter
        submission={submission}
        actions={isConfirmingDiscard ? discardActions : submitActions}
      >
        {children}
      </Form>
    </Dialog>
  );
}
