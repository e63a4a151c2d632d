import { parseEmail, parsePhone, toZodTransform } from '@sootline/api-client';
import { z } from 'zod';

import { formatNumber } from './format';

export const MAX_TEXT_LENGTH = 2000;

/** Accept any key of `labels`. */
export function createKeySchema<Key extends string>(labels: Record<Key, string>): z.ZodType<Key> {
  return z.custom<Key>((value) => typeof value === 'string' && Object.hasOwn(labels, value));
}

export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters.`);
}

export function createTextSchema(requiredMessage: string, maxLength: number): z.ZodString {
  return createOptionalTextSchema(maxLength).min(1, requiredMessage);
}

export const emailSchema = z
  .string()
  .transform(
    toZodTransform(parseEmail, (code) =>
      code === 'required'
        ? 'Enter an e-mail address.'
        : 'Enter an e-mail address like name@company.in.',
    ),
  );

export const optionalPhoneSchema = z.string().transform((input, context) => {
  const getMessage = () => 'Enter a 10-digit mobile number, or a landline with its area code.';
  return input.trim() && toZodTransform(parsePhone, getMessage)(input, context);
});
