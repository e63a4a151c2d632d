import { normalizeInput } from './normalize-input';
import type { ParseResult } from './parse-result';

export type SerialErrorCode = 'required' | 'invalid_characters' | 'too_short' | 'too_long';

export const MIN_SERIAL_LENGTH = 4;
export const MAX_SERIAL_LENGTH = 30;

/** Parse a filter's serial number to upper case. */
export function parseSerial(input: string): ParseResult<string, SerialErrorCode> {
  const serial = normalizeInput(input);
  if (!serial) return { ok: false, error: 'required' };
  if (!/^[A-Za-z\d-]+$/.test(serial)) return { ok: false, error: 'invalid_characters' };
  if (serial.length < MIN_SERIAL_LENGTH) return { ok: false, error: 'too_short' };
  if (serial.length > MAX_SERIAL_LENGTH) return { ok: false, error: 'too_long' };
  return { ok: true, value: serial.toUpperCase() };
}
