import { SimpleGrid, Skeleton } from '@mantine/core';
import {
  approveJob,
  getJob,
  rejectJob,
  type JobDetail,
  type JobSummary,
} from '@sootline/api-client';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { DecisionButtons } from '@/components/decision-buttons';
import { ReviewPanel } from '@/components/review-panel';
import { Chip } from '@/components/ui/chip';
import { ErrorState } from '@/components/ui/error-state';
import { useApiClient } from '@/stores/api-context';

import { JobSubmission } from './job-submission';

// Each fetch signs new photo URLs, which the browser downloads again. They last an hour.
const PHOTO_URL_REFRESH_MS = 30 * 60_000;

export function JobReviewPanel({ summary }: { summary: JobSummary }): ReactNode {
  const client = useApiClient();
  const {
    data: job,
    error,
    refetch,
  } = useQuery({
    // A job that is rejected, edited and resubmitted must not show its cached content.
    queryKey: ['jobs', 'detail', summary.id, summary.updated_at],
    queryFn: () => getJob(client, summary.id),
    staleTime: PHOTO_URL_REFRESH_MS,
    refetchInterval: PHOTO_URL_REFRESH_MS,
  });

  return (
    <ReviewPanel
      title={summary.vehicle_registration}
      caption={`${summary.ticket_number} · ${summary.organisation_name}`}
      status={<Chip tone="neutral">Submitted</Chip>}
      footer={job?.allowed_actions.includes('approve') && <JobDecision job={job} />}
    >
      {job && <JobSubmission job={job} />}
      {!job && error && (
        <ErrorState title="Could not load this job" error={error} onRetry={refetch} />
      )}
      {!job && !error && <SubmissionSkeleton />}
    </ReviewPanel>
  );
}

function JobDecision({ job }: { job: JobDetail }) {
  const client = useApiClient();
  return (
    <DecisionButtons
      subject={job.ticket_number}
      rejectLabel="Reject job"
      reasonHint="The customer reads this in the app, so say what to correct."
      approve={() => approveJob(client, job.id, { from_status: job.status })}
      reject={(reason) => rejectJob(client, job.id, { from_status: job.status, reason })}
    />
  );
}

function SubmissionSkeleton() {
  return (
    <>
      <SimpleGrid cols={3} spacing="xs" aria-busy>
        {[126, 126, 126, 64, 64, 64].map((height, index) => (
          <Skeleton key={index} h={height} radius="md" />
        ))}
      </SimpleGrid>
      <Skeleton h={14} w="40%" />
      <Skeleton h={14} w="65%" />
    </>
  );
}
