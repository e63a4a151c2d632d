import { differenceInMinutes } from 'date-fns';

const LOCALE = 'en-IN';
const TIME_ZONE = 'Asia/Kolkata';
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Format with Indian grouping: "1,84,200". */
export function formatNumber(value: number): string {
  return value.toLocaleString(LOCALE);
}

/** Format a count with a regular English noun: "1 job", "2 jobs". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Format in India's time zone: "8 Jan, 10:02 am", with the year when it is not that of `now`. */
export function formatTimestamp(timestamp: string, now = new Date()): string {
  const date = new Date(timestamp);
  const formatYear = (value: Date) =>
    value.toLocaleDateString(LOCALE, { timeZone: TIME_ZONE, year: 'numeric' });
  return date.toLocaleString(LOCALE, {
    timeZone: TIME_ZONE,
    day: 'numeric',
    month: 'short',
    year: formatYear(date) === formatYear(now) ? undefined : 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** Format the time from `timestamp` to `now` in its largest whole unit: "48 min", "5 hr". */
export function formatElapsedTime(timestamp: string, now: Date): string {
  const minutes = differenceInMinutes(now, timestamp);
  if (minutes < 1) return 'Just now';
  if (minutes < MINUTES_PER_HOUR) return `${minutes} min`;
  if (minutes < MINUTES_PER_DAY) return `${Math.floor(minutes / MINUTES_PER_HOUR)} hr`;
  return formatCount(Math.floor(minutes / MINUTES_PER_DAY), 'day');
}

/** Group an Indian mobile number in E.164 for reading. Other numbers are returned unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+91([6-9]\d{4})(\d{5})$/, '+91 $1 $2');
}
