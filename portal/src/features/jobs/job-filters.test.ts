import { expect, it } from 'vitest';

import { toJobCriteria } from './job-filters';

it.each([
  [{}, {}],
  [{ status: 'open' }, { tab: 'active' }],
  [{ status: 'Disputed' }, { status: ['Disputed'] }],
  [{ in_stage: '3-days' }, { min_stage_hours: 72 }],
  [{ view: 'overdue' }, { is_overdue: true }],
  [{ view: 'off-road' }, { is_vehicle_off_road: true }],
  [{ period: '2026-04-01_2026-04-30' }, { date_from: '2026-04-01', date_to: '2026-04-30' }],
] as const)('converts %o to %o', (values, expected) => {
  expect(toJobCriteria(values)).toEqual(expected);
});
