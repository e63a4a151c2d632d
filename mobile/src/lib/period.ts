import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { sub } from 'date-fns/sub';

export const PERIODS = ['month', 'year', 'all'] as const;
export type Period = (typeof PERIODS)[number];

const DURATIONS = { month: { days: 30 }, year: { months: 12 } };

/** Return the first day of the `period` that ends with today, as the API's `date_from`. */
export function getPeriodStart(period: Period, now = new Date()): string | undefined {
  if (period === 'all') return undefined;
  return format(addDays(sub(now, DURATIONS[period]), 1), 'yyyy-MM-dd');
}
