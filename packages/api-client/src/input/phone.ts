import isMobilePhone from 'validator/lib/isMobilePhone';

import { normalizeInput } from './normalize-input';
import type { ParseResult } from './parse-result';

export type PhoneErrorCode = 'required' | 'invalid_format';

// Ten digits after an optional country code and trunk prefix. `validator` refuses Indian
// landlines, so it checks only foreign numbers; the server has the numbering plan and decides.
const INDIAN_NUMBER_PATTERN = /^(?:\+91|0091|91)?0?([1-9]\d{9})$/;
// The two-digit area codes, without 79 and 80, which mobile numbers also start with. The length of
// any other area code is known only from the numbering plan.
const METRO_LANDLINE_PATTERN = /^\+91(11|20|22|33|40|44)(\d{4})(\d{4})$/;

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

/**
 * Group an Indian number in E.164 for reading: "+91 20 2612 3456" for a metropolitan landline, and
 * "+91 98765 43210" for the rest. A foreign number is returned unchanged.
 */
export function formatPhone(phone: string): string {
  return METRO_LANDLINE_PATTERN.test(phone)
    ? phone.replace(METRO_LANDLINE_PATTERN, '+91 $1 $2 $3')
    : phone.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}
