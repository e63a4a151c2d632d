import { parseMeasurement, toZodTransform } from '@sootline/api-client';
import type {
  CleaningMethod,
  FailureReason,
  JobFilter,
  MeasurementErrorCode,
  ParseResult,
} from '@sootline/api-client';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { formatNumber } from '@/lib/format';
import { createNoteSchema } from '@/lib/note-schema';
import { convertFromKpa, convertToKpa, KPA_PER_UNIT } from '@/lib/pressure-units';
import type { PressureUnit } from '@/lib/pressure-units';
import type { QcInput, QcValues } from '@/lib/qc-values';
import { i18n } from '@/localization';

/** The server stores values in kPa and kg below this. */
const MEASUREMENT_LIMIT = 10_000;

export const MEASUREMENTS = [
  {
    name: 'backPressure',
    beforeField: 'back_pressure_before_kpa',
    afterField: 'back_pressure_after_kpa',
    initialField: 'initial_back_pressure_kpa',
  },
  {
    name: 'weight',
    beforeField: 'weight_before_kg',
    afterField: 'weight_after_kg',
    initialField: 'initial_weight_kg',
  },
] as const;

export type Measurement = (typeof MEASUREMENTS)[number];

export type QcForm = UseFormReturn<QcInput, unknown, QcValues>;

type Unit = PressureUnit | 'kg';

export function getUnit({ name }: Measurement, pressureUnit: PressureUnit): Unit {
  return name === 'weight' ? 'kg' : pressureUnit;
}

/** Parse a reading in `unit` to kPa or kg. Empty input is null, since values may be saved in part. */
function parseReading(text: string, unit: Unit): ParseResult<string | null, MeasurementErrorCode> {
  const result = parseMeasurement(text);
  if (!result.ok) return result.error === 'required' ? { ok: true, value: null } : result;
  const value = unit === 'kg' ? result.value : convertToKpa(result.value, unit);
  if (Number(value) === 0) return { ok: false, error: 'not_positive' };
  if (Number(value) >= MEASUREMENT_LIMIT) return { ok: false, error: 'too_large' };
  return { ok: true, value };
}

function getReadingErrorMessage(code: MeasurementErrorCode, unit: Unit): string {
  const limit = MEASUREMENT_LIMIT / (unit === 'kg' ? 1 : KPA_PER_UNIT[unit]);
  return i18n.t(`qc-entry:measurementError.${code}`, { limit: formatNumber(limit) });
}

/** Return the same pressure as `text` in `toUnit`. Text that is not a valid reading is unchanged. */
export function convertPressureText(
  text: string,
  fromUnit: PressureUnit,
  toUnit: PressureUnit,
): string {
  const kpa = parseReading(text, fromUnit);
  return kpa.ok && kpa.value !== null ? convertFromKpa(kpa.value, toUnit) : text;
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
    cleaning_method: null,
  };
}

function createValuesSchema(pressureUnit: PressureUnit) {
  const createReadingSchema = (unit: Unit) =>
    z.string().transform(
      toZodTransform(
        (text) => parseReading(text, unit),
        (code) => getReadingErrorMessage(code, unit),
      ),
    );
  return z
    .object({
      back_pressure_before_kpa: createReadingSchema(pressureUnit),
      back_pressure_after_kpa: createReadingSchema(pressureUnit),
      weight_before_kg: createReadingSchema('kg'),
      weight_after_kg: createReadingSchema('kg'),
      cleaning_method: z.custom<CleaningMethod | null>(),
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
}

export function createQcSchema(pressureUnit: PressureUnit): z.ZodType<QcValues, QcInput> {
  const valuesSchema = createValuesSchema(pressureUnit);
  return z
    .custom<QcInput>()
    .transform((input): z.input<typeof valuesSchema> => applyResult(input))
    .pipe(valuesSchema);
}

export function toQcInput(values: QcValues, pressureUnit: PressureUnit): QcInput {
  const formatPressure = (kpa: string | null) =>
    kpa === null ? '' : convertFromKpa(kpa, pressureUnit);
  // The after values of a filter that was not cleaned are copies, not measurements.
  const isMeasured = !values.is_not_cleaned;
  return {
    pressureUnit,
    back_pressure_before_kpa: formatPressure(values.back_pressure_before_kpa),
    back_pressure_after_kpa: isMeasured ? formatPressure(values.back_pressure_after_kpa) : '',
    weight_before_kg: values.weight_before_kg ?? '',
    weight_after_kg: isMeasured ? (values.weight_after_kg ?? '') : '',
    cleaning_method: values.cleaning_method,
    qc_pass: values.qc_pass,
    failure_reason: values.failure_reason,
    failure_note: values.failure_note,
    is_not_cleaned: values.is_not_cleaned,
  };
}

/** Return the first before value, in `unit`, when an earlier round recorded one. Otherwise null. */
export function getInitialReading(
  filter: JobFilter,
  { beforeField, initialField }: Measurement,
  unit: Unit,
): string | null {
  const value = filter[initialField];
  const isFromEarlierRound = filter.earlier_rounds.some((round) => round[beforeField] !== null);
  if (value === null || !isFromEarlierRound) return null;
  return unit === 'kg' ? value : convertFromKpa(value, unit);
}

/** Return the measurements whose after value is above the before value and is not yet saved. */
export function findNewIncreases(values: QcValues, savedValues: QcValues): Measurement[] {
  return MEASUREMENTS.filter(({ beforeField, afterField }) => {
    const { [beforeField]: before, [afterField]: after } = values;
    const isChanged = before !== savedValues[beforeField] || after !== savedValues[afterField];
    return isChanged && before !== null && after !== null && Number(after) > Number(before);
  });
}
