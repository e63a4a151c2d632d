import { expect, it } from 'vitest';

import { getDateRange, periodSchema } from './periods';

// 00:30 on 1 January 2027 in India.
const NOW = new Date('2026-12-31T19:00:00Z');

it.each([
  ['last-7-days', '2026-12-26'],
  ['this-month', '2027-01-01'],
  ['last-12-months', '2026-02-01'],
  ['financial-year', '2026-04-01'],
])('starts %s on %s, by the date in India', (period, expected) => {
  expect(getDateRange(period, NOW)).toEqual({ date_from: expected, date_to: '2027-01-01' });
});

it('has no bounds for all time', () => {
  expect(getDateRange('all', NOW)).toEqual({});
});

it('reads both dates of a custom period', () => {
  expect(getDateRange('2026-04-01_2026-06-30')).toEqual({
    date_from: '2026-04-01',
    date_to: '2026-06-30',
  });
});

it.each([
  'constructor',
  '2026-04-01',
  '2026-06-30_2026-04-01',
  '2026-02-30_2026-03-01',
  '0026-01-01_2026-03-01',
])('refuses the period %s', (period) => {
  expect(periodSchema.safeParse(period).success).toBe(false);
});
