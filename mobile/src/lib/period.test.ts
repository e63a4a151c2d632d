import { getPeriodStart } from './period';

test.each([
  ['month', '2026-12-13'],
  ['year', '2026-01-12'],
  ['all', undefined],
] as const)('the period %s that ends on 11 January 2027 starts on %s', (period, expected) => {
  expect(getPeriodStart(period, new Date(2027, 0, 11, 0, 30))).toBe(expected);
});
