import { z } from 'zod';

import { emailSchema, optionalPhoneSchema } from '@/lib/contact-schemas';
import { createTextSchema } from '@/lib/field-schemas';
import { EMPLOYEE_ROLES } from '@/lib/labels';

export const employeeSchema = z
  .object({
    name: createTextSchema('Enter their name.', 120),
    email: emailSchema,
    phone: optionalPhoneSchema,
    role: z.enum(EMPLOYEE_ROLES),
    centre_id: z.string().nullable(),
  })
  .refine(({ role, centre_id }) => role === 'admin' || centre_id !== null, {
    path: ['centre_id'],
    message: 'Choose a centre.',
    // By default, an error in another field would skip this check.
    when: () => true,
  })
  .transform((values) => (values.role === 'admin' ? { ...values, centre_id: null } : values));
