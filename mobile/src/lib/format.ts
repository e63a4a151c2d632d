import { getElapsedTime } from '@sootline/api-client';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

import { i18n } from '@/localization';

const BYTES_PER_KILOBYTE = 1024;
/** A time on the previous day is given in hours below this count, and as "Yesterday" from it on. */
const YESTERDAY_HOUR_COUNT = 12;
const MAX_RELATIVE_DAY_COUNT = 6;
const MAX_BADGE_COUNT = 99;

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
  return format(timestamp, isSameYear(timestamp, now) ? 'd\u00a0MMM' : 'd\u00a0MMM\u00a0yyyy');
}

/** Returns "10:02 am". */
export function formatTimeOfDay(timestamp: string): string {
  return format(timestamp, 'h:mm\u00a0aaa');
}

/** Returns "8 Jan, 10:02 am" or "Today, 7:40 am", in the device's time zone. */
export function formatTimestamp(timestamp: string, now = new Date()): string {
  const day = isSameDay(timestamp, now) ? i18n.t('time.today') : formatDate(timestamp, now);
  return `${day}, ${formatTimeOfDay(timestamp)}`;
}

/** Returns "9:12 am" for a time today, and "8 Jan, 9:12 am" for another day. */
export function formatRecentTime(timestamp: string, now = new Date()): string {
  return isSameDay(timestamp, now) ? formatTimeOfDay(timestamp) : formatTimestamp(timestamp, now);
}

/** Returns the time since `timestamp` in its largest whole unit, and at least "1 min". */
export function formatElapsedTime(timestamp: string, now = new Date()): string {
  const { count, unit } = getElapsedTime(timestamp, now);
  return i18n.t(`time.${unit}`, { count: Math.max(1, count) });
}

/** Returns "Just now", "12 min ago", "Yesterday" or "3 days ago", and the date after a week. */
export function formatRelativeTime(timestamp: string, now = new Date()): string {
  const { count, unit } = getElapsedTime(timestamp, now);
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (unit === 'minutes') {
    return count === 0 ? i18n.t('time.justNow') : i18n.t('time.minutesAgo', { count });
  }
  if (unit === 'hours' && (dayCount === 0 || count < YESTERDAY_HOUR_COUNT)) {
    return i18n.t('time.hoursAgo', { count });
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
