import { Group, Stack, Text, Title } from '@mantine/core';
import type { JobDetail, JobFilter } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { CaptionedText } from '@/components/ui/captioned-text';
import { Figure } from '@/components/ui/figure';
import { Notice } from '@/components/ui/notice';
import { PhotoGallery } from '@/components/ui/photo-gallery';
import { formatNumber, formatPhone, formatTimestamp } from '@/lib/format';
import { FILTER_TYPE_LABELS } from '@/lib/labels';

/** Everything that the customer sent, with the warnings that bear on approving it. */
export function JobSubmission({ job }: { job: JobDetail }): ReactNode {
  const { odometer_km: odometerKm, engine_hours: engineHours } = job;
  // A machine without an odometer is submitted with 0 km and its engine hours.
  const hasOdometer = odometerKm > 0 || engineHours === null;

  return (
    <>
      <PhotoGallery photos={job.images.filter((image) => image.kind === 'intake')} />
      <Group grow gap="xs" align="stretch" wrap="nowrap">
        <Figure value={String(job.year)} label={`${job.make} ${job.model}`} />
        {hasOdometer && <Figure value={formatNumber(odometerKm)} label="km" />}
        {engineHours !== null && <Figure value={formatNumber(engineHours)} label="engine hours" />}
      </Group>
      <Stack gap="sm">
        <Title order={3}>Filters</Title>
        {job.filters.map((filter) => (
          <CaptionedText key={filter.id} caption={FILTER_TYPE_LABELS[filter.type]}>
            {filter.serial}
          </CaptionedText>
        ))}
      </Stack>
      {job.filters.map((filter) => (
        <OpenJobWarning key={filter.id} filter={filter} />
      ))}
      {job.notes && (
        <Stack gap={4}>
          <Title order={3}>Notes</Title>
          <Text size="sm" style={{ whiteSpace: 'pre-line' }}>
            {job.notes}
          </Text>
        </Stack>
      )}
      <Text size="xs" fw={500} c="dimmed">
        Sent {formatTimestamp(job.status_changed_at)} by {job.contact.name} ·{' '}
        {formatPhone(job.contact.phone)}
      </Text>
    </>
  );
}

function OpenJobWarning({ filter: { serial, other_open_job: otherJob } }: { filter: JobFilter }) {
  if (!otherJob) return null;
  return (
    <Notice tone="warning" title={`${serial} is on another open job`}>
      {otherJob.ticket_number},{' '}
      {otherJob.centre_name ? `at ${otherJob.centre_name}` : 'not yet at a centre'}.
    </Notice>
  );
}
