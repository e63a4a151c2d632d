import { normalizeInput } from './normalize-input';
import type { ParseResult } from './parse-result';
import { getStateName } from './states';

export type GstinErrorCode = 'required' | 'invalid_format' | 'unknown_state' | 'state_mismatch';

const GSTIN_PATTERN = /^\d{2}[A-Z]{5}\d{4}[A-Z][A-Z\d]Z[A-Z\d]$/;
const CHECKSUM_RADIX = 36;

function normalizeGstin(input: string): string {
  return normalizeInput(input).replace(/[\s-]/g, '').toUpperCase();
}

/** Return the state code that a complete or partial GSTIN starts with, if that state exists. */
export function getGstinStateCode(input: string): string | undefined {
  const stateCode = normalizeGstin(input).slice(0, 2);
  return getStateName(stateCode) ? stateCode : undefined;
}

/** Parse a GSTIN. When `selectedStateCode` is given, the first two digits must equal it. */
export function parseGstin(
  input: string,
  selectedStateCode?: string,
): ParseResult<string, GstinErrorCode> {
  const gstin = normalizeGstin(input);
  if (!gstin) return { ok: false, error: 'required' };
  if (!GSTIN_PATTERN.test(gstin)) return { ok: false, error: 'invalid_format' };
  const stateCode = getGstinStateCode(gstin);
  if (!stateCode) return { ok: false, error: 'unknown_state' };
  if (selectedStateCode && selectedStateCode !== stateCode) {
    return { ok: false, error: 'state_mismatch' };
  }
  return { ok: true, value: gstin };
}

/**
 * Return true when `input` is a valid GSTIN whose Luhn mod 36 check character is wrong.
 * That is a likely typo, but not a reason to refuse the number.
 */
export function hasGstinChecksumWarning(input: string): boolean {
  const result = parseGstin(input);
  if (!result.ok) return false;
  const checksum = [...result.value].reduce((sum, character, index) => {
    const product = parseInt(character, CHECKSUM_RADIX) * (index % 2 === 0 ? 1 : 2);
    return sum + Math.floor(product / CHECKSUM_RADIX) + (product % CHECKSUM_RADIX);
  }, 0);
  return checksum % CHECKSUM_RADIX !== 0;
}
