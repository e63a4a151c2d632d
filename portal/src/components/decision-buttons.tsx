import { Button, Group, Stack } from '@mantine/core';
import { hasErrorStatus } from '@sootline/api-client';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { use, useState, type ReactNode } from 'react';

import { DecisionListenerContext } from '@/components/decision-context';
import { Notice } from '@/components/ui/notice';
import { ReasonDialog } from '@/components/ui/reason-dialog';
import { showErrorToast, showSuccessToast } from '@/components/ui/toast';
import { getErrorMessage } from '@/lib/error-messages';
import { ignoreDoubleClick } from '@/lib/ignore-double-click';

interface DecisionButtonsProps {
  /** Names the item in dialogs and messages: a ticket number or a company name. */
  subject: string;
  /** Identifies the content under review. A live change must be acknowledged before approving. */
  version: string | number;
  changeMessage: string;
  rejectLabel: string;
  reasonHint: string;
  /** The panel must show the reason when this is true. */
  isApprovalBlocked?: boolean;
  /** Removes the buttons. An open dialog stays, with its typed reason. */
  isDecided?: boolean;
  approve: () => Promise<unknown>;
  reject: (reason: string) => Promise<unknown>;
}

export function DecisionButtons(props: DecisionButtonsProps): ReactNode {
  const { subject, version, changeMessage, isApprovalBlocked, isDecided, approve } = props;
  const { rejectLabel, reasonHint, reject } = props;
  const [reviewedVersion, setReviewedVersion] = useState(version);
  const hasChanged = version !== reviewedVersion;
  const queryClient = useQueryClient();
  const onDecision = use(DecisionListenerContext);
  // `send` is the `reject` of the version seen on opening the dialog, so a later edit gets 409.
  const [rejection, setRejection] = useState<{ send: typeof reject }>();
  const approval = useMutation({
    mutationFn: approve,
    onMutate: () => onDecision?.(),
    onSuccess: () => showSuccessToast(`${subject} approved`),
    onError: async (error) => {
      showErrorToast(`${subject} was not approved`, getErrorMessage(error));
      if (hasErrorStatus(error, 409)) await queryClient.invalidateQueries();
    },
  });

  const buttons = (
    <Stack gap="sm">
      {hasChanged && (
        <Notice
          tone="warning"
          title={changeMessage}
          action={
            <Button variant="default" size="xs" onClick={() => setReviewedVersion(version)}>
              I have checked
            </Button>
          }
        />
      )}
      <Group grow preventGrowOverflow={false} wrap="nowrap" gap="xs">
        <Button
          variant="default"
          aria-keyshortcuts="R"
          disabled={approval.isPending}
          onClick={() => setRejection({ send: reject })}
        >
          Reject
        </Button>
        <Button
          aria-keyshortcuts="A"
          disabled={isApprovalBlocked || hasChanged}
          loading={approval.isPending}
          onClick={ignoreDoubleClick(approval.mutate)}
        >
          Approve
        </Button>
      </Group>
    </Stack>
  );

  return (
    <>
      {!isDecided && buttons}
      {rejection && (
        <ReasonDialog
          title={`Reject ${subject}?`}
          submitLabel={rejectLabel}
          hint={reasonHint}
          successMessage={`${subject} rejected`}
          send={(reason) => {
            onDecision?.();
            return rejection.send(reason);
          }}
          onClose={() => setRejection(undefined)}
        />
      )}
    </>
  );
}
