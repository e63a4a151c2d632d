import { Button } from '@mantine/core';
import { cancelJob, declineJobDispute, type JobDetail, type JobStatus } from '@sootline/api-client';
import { useState, type ReactNode } from 'react';

import { ReasonDialog } from '@/components/ui/reason-dialog';
import { useApiClient } from '@/stores/api-context';

const REASON_HINT = 'The customer and the centre read this in the app.';

export function JobActions({ job }: { job: JobDetail }): ReactNode {
  const client = useApiClient();
  // The status is the one seen on opening the dialog, so that a job that moves on meanwhile gets 409.
  const [dialog, setDialog] = useState<{ action: 'cancel' | 'decline'; from_status: JobStatus }>();
  const closeDialog = () => setDialog(undefined);

  return (
    <>
      {job.allowed_actions.includes('decline_dispute') && (
        <Button
          variant="default"
          onClick={() => setDialog({ action: 'decline', from_status: job.status })}
        >
          Decline dispute
        </Button>
      )}
      {job.allowed_actions.includes('cancel') && (
        <Button
          variant="default"
          c="danger"
          onClick={() => setDialog({ action: 'cancel', from_status: job.status })}
        >
          Cancel job
        </Button>
      )}
      {dialog?.action === 'decline' && (
        <ReasonDialog
          title="Decline this dispute?"
          effect="The job goes back to Delivered, and the filters are not cleaned again."
          submitLabel="Decline dispute"
          hint={REASON_HINT}
          successMessage="Dispute declined"
          send={(reason) =>
            declineJobDispute(client, job.id, { from_status: dialog.from_status, reason })
          }
          onClose={closeDialog}
        />
      )}
      {dialog?.action === 'cancel' && (
        <ReasonDialog
          title={`Cancel ${job.ticket_number}?`}
          effect="All work on this job stops, and it cannot be reopened. Its record stays."
          submitLabel="Cancel job"
          dismissLabel="Keep job"
          hint={REASON_HINT}
          successMessage={`${job.ticket_number} cancelled`}
          send={(reason) => cancelJob(client, job.id, { from_status: dialog.from_status, reason })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
