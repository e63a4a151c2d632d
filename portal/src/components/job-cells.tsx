import { Stack } from '@mantine/core';
import type { JobSummary } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { OffRoadChip } from '@/components/job-chips';
import { CaptionedText } from '@/components/ui/captioned-text';

export function TicketCell({ job }: { job: JobSummary }): ReactNode {
  return (
    <CaptionedText isSingleLine lineClamp={2} caption={job.organisation_name}>
      {job.ticket_number}
    </CaptionedText>
  );
}

export function VehicleCell({ job }: { job: JobSummary }): ReactNode {
  return (
    <Stack gap={4} align="flex-start">
      <CaptionedText lineClamp={2} caption={`${job.make} ${job.model}`}>
        {job.vehicle_registration}
      </CaptionedText>
      <OffRoadChip job={job} />
    </Stack>
  );
}
