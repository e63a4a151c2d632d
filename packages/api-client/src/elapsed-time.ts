const MILLISECONDS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export interface ElapsedTime {
  count: number;
  unit: 'minutes' | 'hours' | 'days';
}

/** Return the time from `timestamp` to `now` in its largest whole unit. A future time is 0 minutes. */
export function getElapsedTime(timestamp: string, now: Date): ElapsedTime {
  const elapsedMs = Math.max(0, now.getTime() - Date.parse(timestamp));
  const minuteCount = Math.floor(elapsedMs / MILLISECONDS_PER_MINUTE);
  if (minuteCount < MINUTES_PER_HOUR) return { count: minuteCount, unit: 'minutes' };
  if (minuteCount < MINUTES_PER_DAY) {
    return { count: Math.floor(minuteCount / MINUTES_PER_HOUR), unit: 'hours' };
  }
  return { count: Math.floor(minuteCount / MINUTES_PER_DAY), unit: 'days' };
}
