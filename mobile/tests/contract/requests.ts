import { createUniqueEmail, createUniqueGstin } from '@sootline/test-support';
import { randomUUID } from 'node:crypto';

export function buildRegistration() {
  return {
    company_name: 'Deccan Motors',
    gstin: createUniqueGstin(),
    state_code: '27',
    address: 'Pune',
    name: 'Asha Rao',
    phone: '+919876543210',
    email: createUniqueEmail(),
    password: randomUUID(),
  };
}

export function buildTokenConfig(accessToken: string) {
  return { headers: { Authorization: `Bearer ${accessToken}` } };
}
