import { expect, test } from 'vitest';

import { getElapsedTime } from './elapsed-time';

const NOW = new Date('2027-01-08T12:00:00Z');

test.each([
  ['2027-01-08T12:05:00Z', 0, 'minutes'],
  ['2027-01-08T11:59:01Z', 0, 'minutes'],
  ['2027-01-08T11:00:01Z', 59, 'minutes'],
  ['2027-01-08T11:00:00Z', 1, 'hours'],
  ['2027-01-07T12:00:01Z', 23, 'hours'],
  ['2027-01-07T17:30:00+05:30', 1, 'days'],
])('the time since %s is %d %s', (timestamp, count, unit) => {
  expect(getElapsedTime(timestamp, NOW)).toEqual({ count, unit });
});
