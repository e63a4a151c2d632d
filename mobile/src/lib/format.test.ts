import { applyLanguage } from '@/localization';

import {
  formatElapsedTime,
  formatFileSize,
  formatNumber,
  formatRelativeTime,
  formatTimestamp,
  joinDetails,
} from './format';

// Timestamps without an offset are local, so the results hold in any time zone.
const now = new Date('2027-01-11T15:00:00');

test.each([
  [999, '999'],
  [184200, '1,84,200'],
  [12345678, '1,23,45,678'],
])('formatNumber groups %d as %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test.each([
  [200, '1\u00a0KB'],
  [430_080, '420\u00a0KB'],
  [1_048_000, '1\u00a0MB'],
  [2_621_440, '2.5\u00a0MB'],
])('formatFileSize shows %d bytes as %s', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});

test.each([
  ['2027-01-11T07:40:00', 'Today, 7:40\u00a0am'],
  ['2027-01-08T10:02:00', '8\u00a0Jan, 10:02\u00a0am'],
  ['2026-12-30T12:15:00', '30\u00a0Dec\u00a02026, 12:15\u00a0pm'],
])('formatTimestamp shows %s as %s', (timestamp, expected) => {
  expect(formatTimestamp(timestamp, now)).toBe(expected);
});

test.each([
  ['2027-01-11T14:59:30', 'Just now'],
  ['2027-01-11T14:48:00', '12\u00a0min ago'],
  ['2027-01-11T01:00:00', '14\u00a0hr ago'],
  ['2027-01-10T22:00:00', 'Yesterday'],
  ['2027-01-08T22:00:00', '3\u00a0days ago'],
  ['2027-01-04T10:00:00', '4\u00a0Jan'],
])('formatRelativeTime shows %s as %s', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, now)).toBe(expected);
});

test('formatRelativeTime treats a server time ahead of the device clock as now', () => {
  expect(formatRelativeTime('2027-01-11T15:05:00', now)).toBe('Just now');
});

test('formatRelativeTime counts minutes across midnight', () => {
  expect(formatRelativeTime('2027-01-10T23:55:00', new Date('2027-01-11T00:05'))).toBe(
    '10\u00a0min ago',
  );
});

test.each([
  ['2027-01-11T15:00:00', '1\u00a0min'],
  ['2027-01-11T10:30:00', '4\u00a0hr'],
  ['2027-01-10T10:00:00', '1\u00a0day'],
  ['2027-01-01T10:00:00', '10\u00a0days'],
])('formatElapsedTime shows the time since %s as %s', (timestamp, expected) => {
  expect(formatElapsedTime(timestamp, now)).toBe(expected);
});

test('joinDetails skips absent parts', () => {
  expect(joinDetails('Tata', null, '', false, '2 filters')).toBe('Tata · 2 filters');
});

describe('in Hindi', () => {
  beforeAll(() => applyLanguage('hi'));
  afterAll(() => applyLanguage('en'));

  test.each([
    ['2027-01-11T07:40:00', 'आज, 7:40\u00a0am'],
    ['2026-12-30T12:15:00', '30\u00a0दिसंबर\u00a02026, 12:15\u00a0pm'],
  ])('formatTimestamp shows %s as %s', (timestamp, expected) => {
    expect(formatTimestamp(timestamp, now)).toBe(expected);
  });

  test.each([
    ['2027-01-11T14:48:00', '12\u00a0मिनट पहले'],
    ['2027-01-11T14:00:00', '1\u00a0घंटे पहले'],
    ['2027-01-08T22:00:00', '3\u00a0दिन पहले'],
  ])('formatRelativeTime shows %s as %s', (timestamp, expected) => {
    expect(formatRelativeTime(timestamp, now)).toBe(expected);
  });

  test.each([
    ['2027-01-11T14:00:00', '1\u00a0घंटा'],
    ['2027-01-11T10:30:00', '4\u00a0घंटे'],
  ])('formatElapsedTime shows the time since %s as %s', (timestamp, expected) => {
    expect(formatElapsedTime(timestamp, now)).toBe(expected);
  });
});
