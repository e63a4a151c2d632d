import { parseEmail, parseGstin, parsePhone, toZodTransform } from '@sootline/api-client';
import { z } from 'zod';

import { i18n } from '@/localization';

const GSTIN_LENGTH = 15;
export const MIN_PASSWORD_LENGTH = 8;

// Messages are functions, so that they follow the language at the time of validation.
function createRequiredText(field: 'companyName' | 'state' | 'address' | 'name'): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, { error: () => i18n.t(`auth:errors.required.${field}`) });
}

export const emailSchema = z
  .string()
  .transform(toZodTransform(parseEmail, (code) => i18n.t(`auth:errors.email.${code}`)));

export const passwordSchema = z
  .string()
  .min(1, { error: () => i18n.t('auth:errors.required.password') });

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH, {
  error: () => i18n.t('auth:errors.passwordLength', { length: MIN_PASSWORD_LENGTH }),
});

const gstinSchema = z.string().transform((input, context) => {
  const typedLength = input.replace(/[^\p{L}\p{N}]/gu, '').length;
  return toZodTransform(parseGstin, (code) =>
    code === 'invalid_format' && typedLength !== GSTIN_LENGTH
      ? i18n.t('auth:errors.gstinLength', { length: GSTIN_LENGTH, typedLength })
      : i18n.t(`auth:errors.gstin.${code}`),
  )(input, context);
});

export const companySchema = z
  .object({
    company_name: createRequiredText('companyName'),
    gstin: gstinSchema,
    state_code: createRequiredText('state'),
    address: createRequiredText('address'),
  })
  .refine(({ gstin, state_code }) => parseGstin(gstin, state_code).ok, {
    path: ['state_code'],
    error: () => i18n.t('auth:errors.gstin.state_mismatch'),
  });

export const contactSchema = z.object({
  name: createRequiredText('name'),
  phone: z
    .string()
    .transform(toZodTransform(parsePhone, (code) => i18n.t(`auth:errors.phone.${code}`))),
});

export type CompanyValues = z.input<typeof companySchema>;
export type ContactValues = z.input<typeof contactSchema>;
