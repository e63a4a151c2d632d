import type { ErrorItem } from '@sootline/api-client';
import type { FieldPath } from 'react-hook-form';

import { getErrorCodeMessage } from '@/localization';
import type { JobFormValues } from '@/stores/job-drafts';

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

/** Return the form's errors for the items of a refusal that name one of its inputs. */
export function listFieldErrors(errors: ErrorItem[]): { name: FieldName; message: string }[] {
  return errors.flatMap(({ attr, code }) => {
    const name = attr ? getFieldName(attr) : undefined;
    return name ? { name, message: getErrorCodeMessage(code) } : [];
  });
}
