import { approveJob, rejectJob, type JobDetail } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { DecisionButtons } from '@/components/decision-buttons';
import { useApiClient } from '@/stores/api-context';

export function JobDecision({ job }: { job: JobDetail }): ReactNode {
  const client = useApiClient();
  const body = { from_status: job.status, version: job.version };

  return (
    <DecisionButtons
      subject={job.ticket_number}
      version={job.version}
      changeMessage="The customer has just edited this job"
      rejectLabel="Reject job"
      reasonHint="The customer reads this in the app, so say what to correct."
      isDecided={!job.allowed_actions.includes('approve')}
      approve={() => approveJob(client, job.id, body)}
      reject={(reason) => rejectJob(client, job.id, { ...body, reason })}
    />
  );
}
