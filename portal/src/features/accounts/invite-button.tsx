import { Button, TextInput } from '@mantine/core';
import { inviteColleague, type Organisation } from '@sootline/api-client';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { FormDialog } from '@/components/ui/form-dialog';
import { showSuccessToast } from '@/components/ui/toast';
import { useApiForm } from '@/hooks/use-api-form';
import { emailSchema } from '@/lib/contact-schemas';
import { useApiClient } from '@/stores/api-context';

const invitationSchema = z.object({ email: emailSchema });

/** Lets the admin bring in a successor when the owner has left and has no colleague. */
export function InviteButton({ organisation }: { organisation: Organisation }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="default" size="xs" onClick={() => setIsOpen(true)}>
        Invite someone
      </Button>
      {isOpen && <InviteDialog organisation={organisation} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function InviteDialog({
  organisation,
  onClose,
}: {
  organisation: Organisation;
  onClose: () => void;
}) {
  const client = useApiClient();
  const { form, submission } = useApiForm({
    initialValues: { email: '' },
    schema: invitationSchema,
    send: (body) => inviteColleague(client, organisation.id, body),
    onSuccess: ({ email }) => {
      showSuccessToast(`Invitation sent to ${email}`);
      onClose();
    },
  });

  return (
    <FormDialog
      title={`Invite someone to ${organisation.name}`}
      submitLabel="Send invitation"
      submission={submission}
      onClose={onClose}
    >
      <TextInput
        label="Their e-mail"
        description="They will see all of this company’s jobs. Once they join, you can make them the owner."
        type="email"
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('email')}
      />
    </FormDialog>
  );
}
