import { parseMeasurement, toZodTransform } from '@sootline/api-client';
import type {
  FailureReason,
  JobFilter,
  MeasurementErrorCode,
  ParseResult,
} from '@sootline/api-client';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createNoteSchema } from '@/lib/note-schema';
import { i18n } from '@/localization';

const MAX_MEASUREMENT = 9999.999;

export const MEASUREMENTS = [
  {
    name: 'backPressure',
    beforeField: 'back_pressure_before_kpa',
    afterField: 'back_pressure_after_kpa',
  },
  { name: 'weight', beforeField: 'weight_before_kg', afterField: 'weight_after_kg' },
] as const;

export type Measurement = (typeof MEASUREMENTS)[number];

type MeasurementField = Measurement['beforeField' | 'afterField'];
type ResultField = 'qc_pass' | 'failure_reason' | 'failure_note' | 'is_not_cleaned';

/** Values as the server stores them. */
export type QcValues = Pick<JobFilter, MeasurementField | ResultField>;

/** Values as the user types them. */
export type QcInput = Record<MeasurementField, string> & Pick<JobFilter, ResultField>;

export type QcForm = UseFormReturn<QcInput, unknown, QcValues>;

/** Empty input is null, since values may be saved in part. */
export function parseOptionalMeasurement(
  input: string,
): ParseResult<string | null, MeasurementErrorCode> {
  const result = parseMeasurement(input, { max: MAX_MEASUREMENT });
  return !result.ok && result.error === 'required' ? { ok: true, value: null } : result;
}

/** Apply the result to the fields that depend on it. The form keeps what was typed in them. */
export function applyResult(input: QcInput): QcInput {
  if (input.qc_pass !== false) {
    return { ...input, failure_reason: null, failure_note: '', is_not_cleaned: false };
  }
  if (!input.is_not_cleaned) return input;
  return {
    ...input,
    back_pressure_after_kpa: input.back_pressure_before_kpa,
    weight_after_kg: input.weight_before_kg,
  };
}

export function createQcSchema(): z.ZodType<QcValues, QcInput> {
  const measurement = z
    .string()
    .transform(
      toZodTransform(parseOptionalMeasurement, (code) =>
        i18n.t(`qc-entry:measurementError.${code}`),
      ),
    );
  const values = z
    .object({
      back_pressure_before_kpa: measurement,
      back_pressure_after_kpa: measurement,
      weight_before_kg: measurement,
      weight_after_kg: measurement,
      qc_pass: z.boolean().nullable(),
      failure_reason: z.custom<FailureReason | null>(),
      failure_note: createNoteSchema(),
      is_not_cleaned: z.boolean(),
    })
    .refine(({ qc_pass, failure_reason }) => qc_pass !== false || failure_reason !== null, {
      path: ['failure_reason'],
      // By default, an invalid measurement would hide this error until the next attempt.
      when: () => true,
      message: i18n.t('qc-entry:result.reasonRequired'),
    });
  return z.custom<QcInput>().transform(applyResult).pipe(values);
}

export function toQcInput(values: QcValues): QcInput {
  // Benches show kPa with one decimal and kg with three, so only the pressure loses its zeros.
  const formatPressure = (value: string | null) => (value === null ? '' : String(Number(value)));
  // The after values of a filter that was not cleaned are copies, not measurements.
  const isMeasured = !values.is_not_cleaned;
  return {
    back_pressure_before_kpa: formatPressure(values.back_pressure_before_kpa),
    back_pressure_after_kpa: isMeasured ? formatPressure(values.back_pressure_after_kpa) : '',
    weight_before_kg: values.weight_before_kg ?? '',
    weight_after_kg: isMeasured ? (values.weight_after_kg ?? '') : '',
    qc_pass: values.qc_pass,
    failure_reason: values.failure_reason,
    failure_note: values.failure_note,
    is_not_cleaned: values.is_not_cleaned,
  };
}

/** Return the measurements whose after value is above the before value and is not yet saved. */
export function findNewIncreases(values: QcValues, savedValues: QcValues): Measurement[] {
  return MEASUREMENTS.filter(({ beforeField, afterField }) => {
    const { [beforeField]: before, [afterField]: after } = values;
    const isChanged = before !== savedValues[beforeField] || after !== savedValues[afterField];
    return isChanged && before !== null && after !== null && Number(after) > Number(before);
  });
}
