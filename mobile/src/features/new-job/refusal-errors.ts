import type { ErrorItem } from '@sootline/api-client';
import type { FieldPath } from 'react-hook-form';

import { getErrorCodeMessage } from '@/localization';
import type { JobFormValues } from '@/stores/drafts/job-form-values';

import type { JobForm } from './job-form';

type FieldName = FieldPath<JobFormValues>;

const FIELD_NAMES_BY_ATTR: Partial<Record<string, FieldName>> = {
  vehicle_registration: 'vehicleRegistration',
  make: 'make',
  model: 'model',
  year: 'year',
  odometer_km: 'odometerKm',
  engine_hours: 'engineHours',
  notes: 'notes',
};

function getFieldName(attr: string): FieldName | undefined {
  const serialMatch = /^filters\.(\d+)\.serial$/.exec(attr);
  return serialMatch ? `filters.${Number(serialMatch[1])}.serial` : FIELD_NAMES_BY_ATTR[attr];
}

/** Show each item of the server's refusal that names an input under that input. */
export function showFieldErrors(form: JobForm, errors: ErrorItem[]): void {
  for (const { attr, code } of errors) {
    const name = attr ? getFieldName(attr) : undefined;
    if (name) form.setError(name, { message: getErrorCodeMessage(code) });
  }
}
