import { Stack, Text, Title } from '@mantine/core';
import { hasOdometer, type JobDetail, type JobFilter } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { TextLink } from '@/components/ui/details';
import { Figure, FigureRow } from '@/components/ui/figure';
import { Notice } from '@/components/ui/notice';
import { formatNumber } from '@/lib/format';
import { buildSearchPath } from '@/lib/paths';

export function VehicleFigures({ job }: { job: JobDetail }): ReactNode {
  const { odometer_km: odometerKm, engine_hours: engineHours } = job;

  return (
    <FigureRow>
      <Figure value={String(job.year)} label={`${job.make} ${job.model}`} />
      {hasOdometer(job) && <Figure value={formatNumber(odometerKm)} label="km" />}
      {engineHours !== null && <Figure value={formatNumber(engineHours)} label="engine hours" />}
    </FigureRow>
  );
}

export function JobNotes({ notes }: { notes: string }): ReactNode {
  if (!notes) return null;
  return (
    <Stack gap={4}>
      <Title order={3}>Notes</Title>
      <Text size="sm" style={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>
        {notes}
      </Text>
    </Stack>
  );
}

export function OpenJobWarning({ filter }: { filter: JobFilter }): ReactNode {
  const { serial, other_open_job: otherJob } = filter;
  if (!otherJob) return null;
  return (
    <Notice tone="warning" title={`${serial} is on another open job`}>
      {otherJob.ticket_number && (
        <TextLink to={buildSearchPath('/jobs', otherJob.ticket_number)}>
          {otherJob.ticket_number}
        </TextLink>
      )}
      , {otherJob.centre_name ? `at ${otherJob.centre_name}` : 'not yet at a centre'}.
    </Notice>
  );
}
