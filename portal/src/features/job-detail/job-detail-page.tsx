import { Group, Stack } from '@mantine/core';
import type { JobDetail } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';

import { JobStatusChip, OffRoadChip, OverdueChip } from '@/components/job-chips';
import { JobDecision } from '@/components/job-decision';
import { JobNotes, VehicleFigures } from '@/components/job-intake';
import { ColumnLayout, ColumnLayoutSkeleton } from '@/components/ui/column-layout';
import { LinkButton } from '@/components/ui/link-button';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { PhotoGallery } from '@/components/ui/photo-gallery';
import { QueryContent } from '@/components/ui/query-content';
import { SectionCard } from '@/components/ui/section-card';
import { useJob } from '@/hooks/use-job';

import { Comments } from './comments';
import { describeMissingRequirements, describeNextStep } from './describe-job';
import { FilterCard } from './filter-card';
import { JobActions } from './job-actions';
import { JobParties } from './job-parties';
import { Reports } from './reports';
import { Timeline } from './timeline';

export default function JobDetailPage(): ReactNode {
  const { jobId = '' } = useParams();
  const query = useJob(jobId);
  const job = query.data;

  return (
    <Page
      parent={{ label: 'Jobs', path: '/jobs' }}
      title={job?.ticket_number ?? 'Job'}
      subtitle={
        job && (
          <Group gap="xs" mt={2}>
            {job.vehicle_registration} · {job.organisation_name}
            <JobStatusChip status={job.status} />
            <OverdueChip job={job} />
            <OffRoadChip job={job} />
          </Group>
        )
      }
      actions={job && <JobActions job={job} />}
    >
      <QueryContent
        query={query}
        subject="this job"
        skeleton={<ColumnLayoutSkeleton />}
        notFoundState={{
          icon: 'searchOff',
          title: 'There is no such job',
          description: 'The link may be mistyped.',
          action: <LinkButton to="/jobs">Search for its ticket</LinkButton>,
        }}
      >
        {(loadedJob) => <JobSections job={loadedJob} />}
      </QueryContent>
    </Page>
  );
}

function JobSections({ job }: { job: JobDetail }) {
  const nextStep = describeNextStep(job);
  return (
    <>
      <Notice tone={nextStep.tone} title={nextStep.title} action={<JobDecision job={job} />}>
        {nextStep.detail}
      </Notice>
      {job.status === 'QualityCheck' && job.missing_requirements.length > 0 && (
        <Notice tone="warning" title="The centre cannot send the filters back yet">
          {describeMissingRequirements(job.missing_requirements)}
        </Notice>
      )}
      <ColumnLayout>
        <Stack gap="section">
          <JobParties job={job} />
          <SectionCard title="Vehicle and intake photos">
            <VehicleFigures job={job} />
            <PhotoGallery
              photos={job.images.filter(({ kind }) => kind === 'intake')}
              columnCount={5}
            />
            <JobNotes notes={job.notes} />
          </SectionCard>
          {job.filters.map((filter) => (
            <FilterCard key={filter.id} filter={filter} images={job.images} />
          ))}
          <Reports job={job} />
        </Stack>
        <Stack gap="section">
          <Timeline job={job} />
          <Comments jobId={job.id} />
        </Stack>
      </ColumnLayout>
    </>
  );
}
