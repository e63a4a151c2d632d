import { parseEmail, parsePhone, toZodTransform } from '@sootline/api-client';
import { z } from 'zod';

import { createOptionalParsedSchema } from './field-schemas';

export const emailSchema = z
  .string()
  .transform(
    toZodTransform(parseEmail, (code) =>
      code === 'required'
        ? 'Enter an e-mail address.'
        : 'Enter an e-mail address like name@company.in.',
    ),
  );

export const optionalPhoneSchema = createOptionalParsedSchema(
  toZodTransform(
    parsePhone,
    () => 'Enter a 10-digit mobile number, or a landline with its area code.',
  ),
);
