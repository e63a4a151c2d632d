import { expect, it } from 'vitest';

import {
  formatDays,
  formatElapsedTime,
  formatNumber,
  formatPercent,
  formatTimestamp,
} from './format';

const NOW = new Date('2027-01-08T12:00:00Z');

it('groups digits in the Indian way', () => {
  expect(formatNumber(184200)).toBe('1,84,200');
});

it.each([
  ['2027-01-08T04:32:00Z', '8 Jan, 10:02 am'],
  ['2026-12-31T19:00:00Z', '1 Jan, 12:30 am'],
  ['2026-12-31T18:00:00Z', '31 Dec 2026, 11:30 pm'],
])('formats %s in India time as %s', (timestamp, expected) => {
  expect(formatTimestamp(timestamp, NOW).replace(/\s/g, ' ')).toBe(expected);
});

it.each([
  ['2027-01-08T12:03:00Z', 'Just now'],
  ['2027-01-08T11:12:00Z', '48 min'],
  ['2027-01-08T06:30:00Z', '5 hr'],
  ['2027-01-07T12:00:00Z', '1 day'],
  ['2027-01-05T11:00:00Z', '3 days'],
])('formats the time since %s as %s', (timestamp, expected) => {
  expect(formatElapsedTime(timestamp, NOW)).toBe(expected);
});

it.each([
  [0, '0%'],
  [96.57, '96.6%'],
  [null, '—'],
])('formats the percentage %s as %s', (percent, expected) => {
  expect(formatPercent(percent)).toBe(expected);
});

it.each([
  [4.26, '4.3 days'],
  [0.4, '9.6 hr'],
  [0.01, '14 min'],
  [null, '—'],
])('formats %s days as %s', (days, expected) => {
  expect(formatDays(days)).toBe(expected);
});
