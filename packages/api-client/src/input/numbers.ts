import { normalizeInput } from './normalize-input';
import type { ParseResult } from './parse-result';

export type WholeNumberErrorCode = 'required' | 'invalid_format' | 'too_small' | 'too_large';
export type MeasurementErrorCode =
  'required' | 'invalid_format' | 'too_many_decimals' | 'not_positive' | 'too_large';

// Ungrouped, or in Indian (1,25,000) or international (125,000) groups. The last group has three
// digits in both, which tells a group separator from a decimal comma.
const WHOLE_NUMBER_PATTERN = /^(?:\d+|[1-9]\d{0,2}(?:[, ]\d{2,3})*[, ]\d{3})$/;
const MEASUREMENT_PATTERN = /^-?(?:\d+[.,]?\d*|[.,]\d+)$/;
const MEASUREMENT_DECIMAL_COUNT = 3;

/** Parse a non-negative integer from `min` to `max` inclusive. */
export function parseWholeNumber(
  input: string,
  { min = 0, max = Number.MAX_SAFE_INTEGER }: { min?: number; max?: number } = {},
): ParseResult<number, WholeNumberErrorCode> {
  const text = normalizeInput(input);
  if (!text) return { ok: false, error: 'required' };
  if (!WHOLE_NUMBER_PATTERN.test(text)) return { ok: false, error: 'invalid_format' };
  const value = Number(text.replace(/[, ]/g, ''));
  if (value < min) return { ok: false, error: 'too_small' };
  if (value > max) return { ok: false, error: 'too_large' };
  return { ok: true, value };
}

/**
 * Parse a value in kPa or kg, above zero and at most `max`, to the API's three-decimal string.
 * A comma is a decimal separator, because some keypads offer no point.
 */
export function parseMeasurement(
  input: string,
  { max = Number.MAX_SAFE_INTEGER }: { max?: number } = {},
): ParseResult<string, MeasurementErrorCode> {
  const text = normalizeInput(input);
  if (!text) return { ok: false, error: 'required' };
  if (!MEASUREMENT_PATTERN.test(text)) return { ok: false, error: 'invalid_format' };
  const value = Number(text.replace(',', '.'));
  if (value <= 0) return { ok: false, error: 'not_positive' };
  if (value > max) return { ok: false, error: 'too_large' };
  const formattedValue = value.toFixed(MEASUREMENT_DECIMAL_COUNT);
  if (Number(formattedValue) !== value) return { ok: false, error: 'too_many_decimals' };
  return { ok: true, value: formattedValue };
}
