/** The server's rules that both the phone app and the portal apply without a request. */

import type { JobDetail, NextCleaning } from './generated';

/** For a note, a reason or a comment. */
export const MAX_NOTE_LENGTH = 2000;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_COMMENT_PHOTO_COUNT = 4;

const MILLISECONDS_PER_DAY = 86_400_000;
// India has no daylight saving time.
const INDIA_UTC_OFFSET_MS = 5.5 * 60 * 60 * 1000;

/** Return the ISO date in India at `time`. The API's dates are days in India. */
export function getIndiaDate(time: Date): string {
  return new Date(time.getTime() + INDIA_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** A machine without an odometer is submitted with 0 km and its engine hours. */
export function hasOdometer(readings: Pick<JobDetail, 'odometer_km' | 'engine_hours'>): boolean {
  return readings.odometer_km > 0 || readings.engine_hours === null;
}

/** Return the days from `isoDate` to today in India, which is negative for a date in the future. */
export function countOverdueDays(isoDate: string, now = new Date()): number {
  return (Date.parse(getIndiaDate(now)) - Date.parse(isoDate)) / MILLISECONDS_PER_DAY;
}

export function isCleaningOverdue(
  { due_date }: Pick<NextCleaning, 'due_date'>,
  now = new Date(),
): boolean {
  return due_date !== null && countOverdueDays(due_date, now) > 0;
}
