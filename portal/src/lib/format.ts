import { getElapsedTime } from '@sootline/api-client';

const LOCALE = 'en-IN';
const TIME_ZONE = 'Asia/Kolkata';
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export const NO_VALUE = '—';

/** The API sends a stored measurement as a decimal string, and a computed one as a number. */
type Measurement = string | number | null;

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
  const { count, unit } = getElapsedTime(timestamp, now);
  if (count === 0) return 'Just now';
  if (unit === 'days') return formatCount(count, 'day');
  return `${count} ${unit === 'hours' ? 'hr' : 'min'}`;
}

/** Format an ISO date or timestamp in India's time zone: "8 Jan 2027". */
export function formatDate(date: string): string {
  return formatDateParts(date, { day: 'numeric', month: 'short', year: 'numeric' });
}

export function formatDateParts(date: string, parts: Intl.DateTimeFormatOptions): string {
  return new Date(date).toLocaleDateString(LOCALE, { timeZone: TIME_ZONE, ...parts });
}

export function formatMeasurement(value: Measurement, unit: string): string {
  return value === null ? NO_VALUE : `${formatNumber(Number(value))} ${unit}`;
}

export function formatPercent(percent: number | null): string {
  if (percent === null) return NO_VALUE;
  return `${percent.toLocaleString(LOCALE, { maximumFractionDigits: 1 })}%`;
}

/** Format a measurement before and after cleaning: "18.4 → 4.2 kPa". */
export function formatChange(before: Measurement, after: Measurement, unit: string): string {
  const formatValue = (value: Measurement) =>
    value === null ? NO_VALUE : formatNumber(Number(value));
  return `${formatValue(before)} → ${formatValue(after)} ${unit}`;
}

/** Format a mean duration in the unit that keeps it readable: "4.3 days", "9.6 hr", "12 min". */
export function formatDays(days: number | null): string {
  if (days === null) return NO_VALUE;
  const minutes = days * MINUTES_PER_DAY;
  if (minutes < MINUTES_PER_HOUR) return `${Math.round(minutes)} min`;
  return days < 1 ? `${(minutes / MINUTES_PER_HOUR).toFixed(1)} hr` : `${days.toFixed(1)} days`;
}
