import isMobilePhone from 'validator/lib/isMobilePhone';

import { normalizeInput } from './normalize-input';
import type { ParseResult } from './parse-result';

export type PhoneErrorCode = 'required' | 'invalid_format';

// Ten digits after an optional country code and trunk prefix. `validator` refuses Indian
// landlines, so it checks only foreign numbers; the server has the numbering plan and decides.
const INDIAN_NUMBER_PATTERN = /^(?:\+91|0091|91)?0?([1-9]\d{9})$/;

/** Parse a phone number to E.164. A number without a country code is Indian. */
export function parsePhone(input: string): ParseResult<string, PhoneErrorCode> {
  const phone = normalizeInput(input).replace(/[\s().-]/g, '');
  if (!phone) return { ok: false, error: 'required' };
  const nationalNumber = INDIAN_NUMBER_PATTERN.exec(phone)?.[1];
  if (nationalNumber) return { ok: true, value: `+91${nationalNumber}` };
  if (!phone.startsWith('+91') && isMobilePhone(phone, 'any', { strictMode: true })) {
    return { ok: true, value: phone };
  }
  return { ok: false, error: 'invalid_format' };
}

/** Group an Indian mobile number in E.164 for reading. Other numbers are returned unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+91([6-9]\d{4})(\d{5})$/, '+91 $1 $2');
}
