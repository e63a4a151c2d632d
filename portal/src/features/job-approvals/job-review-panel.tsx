import { SimpleGrid, Skeleton } from '@mantine/core';
import type { JobSummary } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { JobStatusChip } from '@/components/job-chips';
import { JobDecision } from '@/components/job-decision';
import { ReviewPanel } from '@/components/review-panel';
import { ErrorState } from '@/components/ui/error-state';
import { useJob } from '@/hooks/use-job';

import { JobSubmission } from './job-submission';

export function JobReviewPanel({ summary }: { summary: JobSummary }): ReactNode {
  const { data: job, error, refetch } = useJob(summary.id);
  // Approval applies to the detail's version, so the heading comes from there too.
  const heading = job ?? summary;

  return (
    <ReviewPanel
      title={heading.vehicle_registration}
      caption={`${heading.ticket_number} · ${heading.organisation_name}`}
      status={<JobStatusChip status={heading.status} />}
      footer={job && <JobDecision job={job} />}
    >
      {job && <JobSubmission job={job} />}
      {!job && error && (
        <ErrorState title="Could not load this job" error={error} onRetry={refetch} />
      )}
      {!job && !error && <SubmissionSkeleton />}
    </ReviewPanel>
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
