import type { JobFilter } from '@sootline/api-client';

import type { PressureUnit } from './pressure-units';

const MEASUREMENT_FIELDS = [
  'back_pressure_before_kpa',
  'back_pressure_after_kpa',
  'weight_before_kg',
  'weight_after_kg',
] as const;

const OTHER_FIELDS = [
  'cleaning_method',
  'qc_pass',
  'failure_reason',
  'failure_note',
  'is_not_cleaned',
] as const;

type MeasurementField = (typeof MEASUREMENT_FIELDS)[number];
type OtherField = (typeof OTHER_FIELDS)[number];

/** Values as the server stores them. */
export type QcValues = Pick<JobFilter, MeasurementField | OtherField>;

/** Values as the user types them. Both pressure fields are in `pressureUnit`, despite their names. */
export type QcInput = Record<MeasurementField, string> &
  Pick<JobFilter, OtherField> & { pressureUnit: PressureUnit };

export function areQcValuesEqual(first: QcValues, second: QcValues): boolean {
  return [...MEASUREMENT_FIELDS, ...OTHER_FIELDS].every((field) => first[field] === second[field]);
}
