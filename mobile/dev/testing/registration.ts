import { fillFields } from './interactions';

/** Fill the Register screen with valid values, or with `overrides` by label. */
export function fillRegistration(overrides?: Record<string, string>) {
  fillFields({
    'Company name': 'Deccan Motors Pvt Ltd',
    GSTIN: '27AAPFU0939F1ZV',
    'Billing address': 'Plot 14, MIDC Chakan, Pune',
    'Your name': 'Meera Kulkarni',
    Phone: '98765 43210',
    'E-mail': 'meera@deccanmotors.example',
    Password: 'soot and ash 42',
    ...overrides,
  });
}
