import { getIndiaDate } from '@sootline/api-client';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Format the ISO date "2027-01-14" as "Thu, 14 Jan". */
export function formatDay(isoDate: string): string {
  return format(parseISO(isoDate), 'EEE, d\u00a0MMM');
}

/** Return `dayCount` consecutive ISO dates, starting with today in India. */
export function listUpcomingDays(dayCount: number, now = new Date()): string[] {
  const today = parseISO(getIndiaDate(now));
  return Array.from({ length: dayCount }, (_, index) =>
    format(addDays(today, index), 'yyyy-MM-dd'),
  );
}
