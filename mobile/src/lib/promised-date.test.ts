import { formatDay, listUpcomingDays } from './promised-date';

const JUST_AFTER_MIDNIGHT_IN_INDIA = new Date('2027-01-30T18:31:00Z');

test('a date is formatted with its weekday', () => {
  expect(formatDay('2027-01-14')).toBe('Thu, 14\u00a0Jan');
});

test('upcoming days start with today in India', () => {
  expect(listUpcomingDays(2, JUST_AFTER_MIDNIGHT_IN_INDIA)).toEqual(['2027-01-31', '2027-02-01']);
});
