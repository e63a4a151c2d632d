import { Stack, Title } from '@mantine/core';
import { formatPhone, type JobDetail, type JobFilter } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { JobNotes, OpenJobWarning, VehicleFigures } from '@/components/job-intake';
import { Caption } from '@/components/ui/caption';
import { CaptionedText } from '@/components/ui/captioned-text';
import { TextLink } from '@/components/ui/details';
import { Notice } from '@/components/ui/notice';
import { PhotoGallery } from '@/components/ui/photo-gallery';
import { formatCount, formatDateParts, formatTimestamp } from '@/lib/format';
import { FILTER_TYPE_LABELS } from '@/lib/labels';

/** Everything that the customer sent, with the warnings that bear on approving it. */
export function JobSubmission({ job }: { job: JobDetail }): ReactNode {
  return (
    <>
      {job.is_vehicle_off_road && (
        <Notice tone="warning" title="Vehicle off road">
          It cannot work until these filters are back.
        </Notice>
      )}
      <PhotoGallery photos={job.images.filter((image) => image.kind === 'intake')} />
      <VehicleFigures job={job} />
      <Stack gap="sm">
        <Title order={3}>Filters</Title>
        {job.filters.map((filter) => (
          <CaptionedText key={filter.id} caption={describeFilter(filter)}>
            {filter.serial}
          </CaptionedText>
        ))}
      </Stack>
      {job.filters.map((filter) => (
        <OpenJobWarning key={filter.id} filter={filter} />
      ))}
      <JobNotes notes={job.notes} />
      <Caption>
        Sent {formatTimestamp(job.status_changed_at)} by {job.contact.name} ·{' '}
        {formatPhone(job.contact.phone)}
        <br />
        <TextLink to={`/jobs/${job.id}`}>
          {job.comment_count > 0 ? formatCount(job.comment_count, 'comment') : 'Open the job'}
        </TextLink>
      </Caption>
    </>
  );
}

function describeFilter({ type, earlier_cleanings: cleanings }: JobFilter): string {
  const typeLabel = FILTER_TYPE_LABELS[type];
  if (!cleanings?.last_delivered_at) return `${typeLabel} · first cleaning`;
  const month = formatDateParts(cleanings.last_delivered_at, { month: 'long', year: 'numeric' });
  const frequency = cleanings.count === 1 ? 'once,' : `${cleanings.count} times, last in`;
  return `${typeLabel} · cleaned ${frequency} ${month}`;
}
