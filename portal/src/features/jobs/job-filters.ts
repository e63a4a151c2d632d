import type { JobListQuery } from '@sootline/api-client';
import { z } from 'zod';

import { createKeySchema } from '@/lib/field-schemas';
import { STATUS_LABELS } from '@/lib/labels';
import { getDateRange, periodSchema } from '@/lib/periods';

export const STATUS_OPTIONS = { open: 'All open jobs', ...STATUS_LABELS };

export const STAGE_TIME_OPTIONS = {
  '1-day': 'Over 1 day in stage',
  '3-days': 'Over 3 days in stage',
  '7-days': 'Over 7 days in stage',
  '30-days': 'Over 30 days in stage',
};

const STAGE_HOURS = { '1-day': 24, '3-days': 72, '7-days': 168, '30-days': 720 };

export const JOB_FILTER_SCHEMAS = {
  view: z.enum(['overdue', 'off-road']),
  status: createKeySchema(STATUS_OPTIONS),
  centre_id: z.guid(),
  organisation_id: z.guid(),
  period: periodSchema,
  in_stage: createKeySchema(STAGE_TIME_OPTIONS),
};

type JobFilterValues = {
  [Name in keyof typeof JOB_FILTER_SCHEMAS]?: z.infer<(typeof JOB_FILTER_SCHEMAS)[Name]>;
};

/** Convert the URL's filters to the criteria that the list and the export share. */
export function toJobCriteria(values: JobFilterValues): JobListQuery {
  const { view, status, centre_id, organisation_id, period, in_stage: stageTime } = values;
  return {
    ...(status === 'open' ? { tab: 'active' } : { status: status && [status] }),
    ...getDateRange(period),
    centre_id,
    organisation_id,
    min_stage_hours: stageTime && STAGE_HOURS[stageTime],
    is_overdue: view === 'overdue' || undefined,
    is_vehicle_off_road: view === 'off-road' || undefined,
  };
}
