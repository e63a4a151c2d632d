import { Button, Group } from '@mantine/core';
import { hasErrorStatus } from '@sootline/api-client';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type MouseEvent, type ReactNode } from 'react';

import { ReasonDialog } from '@/components/ui/reason-dialog';
import { showErrorToast, showSuccessToast } from '@/components/ui/toast';

interface DecisionButtonsProps {
  /** Names the item in dialogs and messages: a ticket number or a company name. */
  subject: string;
  rejectLabel: string;
  reasonHint: string;
  /** The panel must show the reason when this is true. */
  isApprovalBlocked?: boolean;
  approve: () => Promise<unknown>;
  reject: (reason: string) => Promise<unknown>;
}

export function DecisionButtons(props: DecisionButtonsProps): ReactNode {
  const { subject, rejectLabel, reasonHint, isApprovalBlocked, approve, reject } = props;
  const queryClient = useQueryClient();
  const [isRejecting, setIsRejecting] = useState(false);
  const approval = useMutation({
    mutationFn: approve,
    onSuccess: () => showSuccessToast(`${subject} approved`),
    onError: async (error) => {
      showErrorToast(`${subject} was not approved`, error);
      if (hasErrorStatus(error, 409)) await queryClient.invalidateQueries();
    },
  });

  function handleApprove(event: MouseEvent) {
    // The second click of a double click could land on the next item's button.
    if (event.detail <= 1) approval.mutate();
  }

  return (
    <>
      <Group grow gap="xs">
        <Button
          variant="default"
          disabled={approval.isPending}
          onClick={() => setIsRejecting(true)}
        >
          Reject
        </Button>
        <Button disabled={isApprovalBlocked} loading={approval.isPending} onClick={handleApprove}>
          Approve
        </Button>
      </Group>
      {isRejecting && (
        <ReasonDialog
          title={`Reject ${subject}?`}
          submitLabel={rejectLabel}
          hint={reasonHint}
          successMessage={`${subject} rejected`}
          send={reject}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}
