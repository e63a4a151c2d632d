import { expect, it } from 'vitest';

import { describeNextCleaning } from './describe-next-cleaning';

it('gives the reading, the date and the basis of an estimate', () => {
  const next_cleaning = {
    unit: 'km',
    due_reading: 244_000,
    interval: 60_000,
    basis: 'own_intervals',
    interval_count: 2,
    due_date: '2027-06-01',
    is_due_soon: false,
  } as const;

  expect(describeNextCleaning({ qc_pass: true, next_cleaning })).toEqual({
    title: 'At 2,44,000 km',
    caption: 'Around 1 Jun 2027',
    basis: 'Every 60,000 km, from this filter’s own history (2 intervals).',
  });
});

it.each([
  [false, 'failed its last check'],
  [true, 'needs two cleanings'],
])('explains a missing estimate when qc_pass is %s', (qc_pass, expected) => {
  expect(describeNextCleaning({ qc_pass, next_cleaning: null }).basis).toContain(expected);
});
