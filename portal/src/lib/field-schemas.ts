import { z } from 'zod';

import { formatNumber } from './format';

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

/** Accept blank text as an empty string, and pass any other text to `transform`. */
export function createOptionalParsedSchema(
  transform: (input: string, context: z.RefinementCtx) => string,
): z.ZodType<string> {
  return z.string().transform((input, context) => input.trim() && transform(input, context));
}
