import isEmail from 'validator/lib/isEmail';

import { normalizeInput } from './normalize-input';
import type { ParseResult } from './parse-result';

export type EmailErrorCode = 'required' | 'invalid_format';

/** Parse an e-mail address to lower case, since addresses compare without case. */
export function parseEmail(input: string): ParseResult<string, EmailErrorCode> {
  const email = normalizeInput(input).toLowerCase();
  if (!email) return { ok: false, error: 'required' };
  // Django's e-mail validator accepts only ASCII before the "@".
  if (!isEmail(email, { allow_utf8_local_part: false })) {
    return { ok: false, error: 'invalid_format' };
  }
  return { ok: true, value: email };
}
