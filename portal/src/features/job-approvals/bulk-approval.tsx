import { Button, Checkbox } from '@mantine/core';
import { approveJobs, type ApprovalResult, type JobSummary } from '@sootline/api-client';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import type { Column } from '@/components/ui/table';
import { showErrorToast, showSuccessToast } from '@/components/ui/toast';
import { formatCount } from '@/lib/format';
import { useApiClient } from '@/stores/api-context';

import type { CheckedJobs } from './use-checked-jobs';

export function createCheckboxColumn(
  checked: CheckedJobs<JobSummary>,
  rowCount: number,
): Column<JobSummary> {
  const checkedCount = checked.jobs.length;
  return {
    header: 'Select',
    width: 32,
    headerControl: (
      <Checkbox
        aria-label="Select all"
        checked={checkedCount > 0}
        indeterminate={checkedCount > 0 && checkedCount < rowCount}
        onChange={checked.toggleAll}
      />
    ),
    renderCell: (job) => (
      <Checkbox
        aria-label={`Select ${job.ticket_number}`}
        checked={checked.jobs.includes(job)}
        disabled={checked.isFull && !checked.jobs.includes(job)}
        onChange={() => checked.toggleJob(job)}
      />
    ),
  };
}

export function BulkApprovalButton({ jobs }: { jobs: JobSummary[] }): ReactNode {
  const client = useApiClient();
  // A copy, so that a live update cannot change what the open dialog approves.
  const [confirmingJobs, setConfirmingJobs] = useState<JobSummary[]>();

  function reportResults(sentJobs: JobSummary[], results: ApprovalResult[]) {
    const refusedTickets = sentJobs
      .filter((job) => results.some(({ id, error_code }) => id === job.id && error_code))
      .map((job) => job.ticket_number);
    const approvedCount = sentJobs.length - refusedTickets.length;
    if (approvedCount > 0) showSuccessToast(`${formatCount(approvedCount, 'job')} approved`);
    if (refusedTickets.length > 0) {
      showErrorToast(
        `${formatCount(refusedTickets.length, 'job')} not approved`,
        `Edited or already decided: ${refusedTickets.join(', ')}.`,
      );
    }
    setConfirmingJobs(undefined);
  }

  return (
    <>
      {jobs.length > 0 && (
        <Button onClick={() => setConfirmingJobs(jobs)}>Approve {jobs.length} selected</Button>
      )}
      {confirmingJobs && (
        <ConfirmDialog
          title={`Approve ${formatCount(confirmingJobs.length, 'job')}?`}
          confirmLabel={`Approve ${formatCount(confirmingJobs.length, 'job')}`}
          send={() =>
            approveJobs(client, {
              jobs: confirmingJobs.map(({ id, version }) => ({ id, version })),
            })
          }
          onSuccess={(results) => reportResults(confirmingJobs, results)}
          onClose={() => setConfirmingJobs(undefined)}
        >
          Each customer is told, and can then choose a centre.
        </ConfirmDialog>
      )}
    </>
  );
}
