import { expect, it } from 'vitest';

import { countOverdueDays, getIndiaDate, hasOdometer, isCleaningOverdue } from './rules';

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

it.each([
  ['2026-12-31', true],
  ['2027-01-01', false],
  [null, false],
])('isCleaningOverdue on 1 January with the due date %s is %s', (due_date, expected) => {
  expect(isCleaningOverdue({ due_date }, new Date('2027-01-01T06:00:00Z'))).toBe(expected);
});
