import { expect, it } from 'vitest';

import { countOverdueDays, getIndiaDate, hasOdometer } from './rules';

it.each([
  ['2026-12-31T18:29:59Z', '2026-12-31'],
  ['2026-12-31T18:30:00Z', '2027-01-01'],
])('getIndiaDate at %s is %s', (timestamp, expected) => {
  expect(getIndiaDate(new Date(timestamp))).toBe(expected);
});

it.each([
  [184_200, 5120, true],
  [0, null, true],
  [0, 5120, false],
])('hasOdometer with %s km and %s hours is %s', (odometer_km, engine_hours, expected) => {
  expect(hasOdometer({ odometer_km, engine_hours })).toBe(expected);
});

it('countOverdueDays counts from midnight in India', () => {
  expect(countOverdueDays('2026-12-30', new Date('2026-12-31T18:30:00Z'))).toBe(2);
});
