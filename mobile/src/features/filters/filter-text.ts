import type { FilterSummary, UsageUnit } from '@sootline/api-client';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatNumber, joinDetails } from '@/lib/format';
import { i18n } from '@/localization';

export function formatReading(value: number, unit: UsageUnit): string {
  return i18n.t(`filters:reading.${unit}`, { value: formatNumber(value) });
}

/** Format an ISO date or timestamp as "9 Jan 2027", with no-break spaces. A history spans years. */
export function formatFullDate(isoDate: string): string {
  return format(parseISO(isoDate), 'd\u00a0MMM\u00a0yyyy');
}

export function describeFilter({ type, vehicle_registration }: FilterSummary): string {
  return joinDetails(
    i18n.t(`filterType.${type}`),
    i18n.t('filters:onVehicle', { vehicle: vehicle_registration }),
  );
}
