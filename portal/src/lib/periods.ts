import { getIndiaDate } from '@sootline/api-client';
import { addDays, addMonths, isValid, lightFormat, parseISO, startOfMonth } from 'date-fns';
import { z } from 'zod';

import { formatDate } from './format';

const RANGE_SEPARATOR = '_';
const MIN_DATE = '2000-01-01';
const MAX_DATE = '2999-12-31';
// India's financial year starts in April.
const FINANCIAL_YEAR_START_MONTH_INDEX = 3;

export const PRESET_LABELS = {
  all: 'All time',
  'last-7-days': 'Last 7 days',
  'last-30-days': 'Last 30 days',
  'this-month': 'This month',
  'last-3-months': 'Last 3 months',
  'last-12-months': 'Last 12 months',
  'financial-year': 'This financial year',
};

export type PeriodPreset = keyof typeof PRESET_LABELS;

/** Both dates are inclusive, and in India's time zone. */
interface DateRange {
  date_from?: string;
  date_to?: string;
}

function isPreset(period: string): period is PeriodPreset {
  return Object.hasOwn(PRESET_LABELS, period);
}

export function isSupportedDate(date: string): boolean {
  const isIsoDate = /^\d{4}-\d\d-\d\d$/.test(date) && isValid(parseISO(date));
  return isIsoDate && date >= MIN_DATE && date <= MAX_DATE;
}

/** A preset's name, or two ISO dates in order: `2026-04-01_2026-06-30`. */
export const periodSchema = z.string().refine((period) => {
  const [firstDate = '', lastDate = '', ...extraParts] = period.split(RANGE_SEPARATOR);
  const isRange =
    [firstDate, lastDate].every(isSupportedDate) &&
    firstDate <= lastDate &&
    extraParts.length === 0;
  return isRange || isPreset(period);
});

export function createCustomPeriod(firstDate: string, lastDate: string): string {
  return `${firstDate}${RANGE_SEPARATOR}${lastDate}`;
}

export function getDateRange(period = 'all', now = new Date()): DateRange {
  if (!isPreset(period)) {
    const [firstDate, lastDate] = period.split(RANGE_SEPARATOR);
    return { date_from: firstDate, date_to: lastDate };
  }
  if (period === 'all') return {};
  const today = parseISO(getIndiaDate(now));
  const monthStart = startOfMonth(today);
  const monthsIntoYear = (today.getMonth() - FINANCIAL_YEAR_START_MONTH_INDEX + 12) % 12;
  const startDates: Record<typeof period, Date> = {
    'last-7-days': addDays(today, -6),
    'last-30-days': addDays(today, -29),
    'this-month': monthStart,
    'last-3-months': addMonths(monthStart, -2),
    'last-12-months': addMonths(monthStart, -11),
    'financial-year': addMonths(monthStart, -monthsIntoYear),
  };
  return { date_from: lightFormat(startDates[period], 'yyyy-MM-dd'), date_to: getIndiaDate(now) };
}

export function formatPeriod(period: string): string {
  if (isPreset(period)) return PRESET_LABELS[period];
  return period.split(RANGE_SEPARATOR).map(formatDate).join(' to ');
}
