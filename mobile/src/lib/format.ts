import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

import { i18n } from '@/localization';

const BYTES_PER_KILOBYTE = 1024;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MAX_RELATIVE_DAY_COUNT = 6;
const MAX_BADGE_COUNT = 99;
const TIME_FORMAT = 'h:mm aaa';

/** Groups digits the Indian way: 184200 is "1,84,200". */
export function formatNumber(value: number, maxFractionDigits = 0): string {
  return value.toLocaleString('en-IN', { maximumFractionDigits: maxFractionDigits });
}

export function formatBadgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  return kilobytes < 1000
    ? i18n.t('unit.kilobytes', { value: formatNumber(kilobytes) })
    : i18n.t('unit.megabytes', { value: formatNumber(kilobytes / BYTES_PER_KILOBYTE, 1) });
}

/** Returns "8 Jan", with the year when it differs from that of `now`. */
export function formatDate(timestamp: string, now = new Date()): string {
  return format(timestamp, isSameYear(timestamp, now) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns "8 Jan, 10:02 am" or "Today, 7:40 am", in the device's time zone. */
export function formatTimestamp(timestamp: string, now = new Date()): string {
  const day = isSameDay(timestamp, now) ? i18n.t('time.today') : formatDate(timestamp, now);
  return `${day}, ${format(timestamp, TIME_FORMAT)}`;
}

/** Returns "9:12 am" for a time today, and "8 Jan, 9:12 am" for another day. */
export function formatRecentTime(timestamp: string, now = new Date()): string {
  return isSameDay(timestamp, now)
    ? format(timestamp, TIME_FORMAT)
    : formatTimestamp(timestamp, now);
}

/** Returns the time since `timestamp` in its largest whole unit, and at least "1 min". */
export function formatElapsedTime(timestamp: string, now = new Date()): string {
  const minuteCount = Math.max(1, differenceInMinutes(now, timestamp));
  if (minuteCount < MINUTES_PER_HOUR) {
    return i18n.t('time.minutes', { count: minuteCount });
  }
  if (minuteCount < MINUTES_PER_DAY) {
    return i18n.t('time.hours', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
  }
  return i18n.t('time.days', { count: Math.floor(minuteCount / MINUTES_PER_DAY) });
}

/** Returns "Just now", "12 min ago", "Yesterday" or "3 days ago", and the date after a week. */
export function formatRelativeTime(timestamp: string, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, timestamp);
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (minuteCount < 1) {
    return i18n.t('time.justNow');
  }
  if (minuteCount < MINUTES_PER_HOUR) {
    return i18n.t('time.minutesAgo', { count: minuteCount });
  }
  if (dayCount === 0 || minuteCount < MINUTES_PER_DAY / 2) {
    return i18n.t('time.hoursAgo', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
  }
  if (dayCount === 1) {
    return i18n.t('time.yesterday');
  }
  if (dayCount <= MAX_RELATIVE_DAY_COUNT) {
    return i18n.t('time.daysAgo', { count: dayCount });
  }
  return formatDate(timestamp, now);
}

export { joinDetails } from '@sootline/api-client';
