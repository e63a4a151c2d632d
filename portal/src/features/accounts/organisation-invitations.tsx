import { Button, Group } from '@mantine/core';
import { listInvitations, withdrawInvitation, type Invitation } from '@sootline/api-client';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { CaptionedText } from '@/components/ui/captioned-text';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { QueryContent } from '@/components/ui/query-content';
import { showSuccessToast } from '@/components/ui/toast';
import { formatDate } from '@/lib/format';
import { useApiClient } from '@/stores/api-context';

/** The invitations that have not been accepted. Renders nothing while there are none. */
export function OrganisationInvitations({ organisationId }: { organisationId: string }): ReactNode {
  const client = useApiClient();
  const [selectedInvitation, setSelectedInvitation] = useState<Invitation>();
  const closeDialog = () => setSelectedInvitation(undefined);
  const query = useQuery({
    queryKey: ['organisations', organisationId, 'invitations'],
    queryFn: () => listInvitations(client, organisationId),
  });

  return (
    <>
      <QueryContent isInline query={query} subject="the invitations" skeleton={null}>
        {({ results: invitations }) =>
          invitations.map((invitation) => (
            <Group key={invitation.id} justify="space-between" wrap="nowrap" gap="sm">
              <CaptionedText caption={describeInvitation(invitation)}>
                {invitation.email}
              </CaptionedText>
              <Button
                variant="default"
                size="xs"
                flex="none"
                aria-label={`Withdraw: ${invitation.email}`}
                onClick={() => setSelectedInvitation(invitation)}
              >
                Withdraw
              </Button>
            </Group>
          ))
        }
      </QueryContent>
      {selectedInvitation && (
        <ConfirmDialog
          title="Withdraw this invitation?"
          confirmLabel="Withdraw"
          isDestructive
          send={() => withdrawInvitation(client, organisationId, selectedInvitation.id)}
          onSuccess={() => {
            showSuccessToast('Invitation withdrawn');
            closeDialog();
          }}
          onClose={closeDialog}
        >
          The code that was sent to {selectedInvitation.email} stops working.
        </ConfirmDialog>
      )}
    </>
  );
}

function describeInvitation({ invited_by_name, is_expired, expires_at }: Invitation): string {
  return `Invited by ${invited_by_name} · ${is_expired ? 'expired' : 'expires'} ${formatDate(expires_at)}`;
}
