import { addDays, differenceInCalendarDays, format, parseISO } from 'date-fns';

// Promised dates are days in India, whatever the phone's time zone. India has no daylight saving.
const INDIA_UTC_OFFSET_MS = 5.5 * 60 * 60 * 1000;

function getTodayInIndia(now: Date): Date {
  return parseISO(new Date(now.getTime() + INDIA_UTC_OFFSET_MS).toISOString().slice(0, 10));
}

/** Format the ISO date "2027-01-14" as "Thu, 14 Jan". */
export function formatDay(isoDate: string): string {
  return format(parseISO(isoDate), 'EEE, d MMM');
}

/** Return the days from `isoDate` to today, which is negative for a date in the future. */
export function countOverdueDays(isoDate: string, now = new Date()): number {
  return differenceInCalendarDays(getTodayInIndia(now), parseISO(isoDate));
}

/** Return `dayCount` consecutive ISO dates, starting with today. */
export function listUpcomingDays(dayCount: number, now = new Date()): string[] {
  const today = getTodayInIndia(now);
  return Array.from({ length: dayCount }, (_, index) =>
    format(addDays(today, index), 'yyyy-MM-dd'),
  );
}
