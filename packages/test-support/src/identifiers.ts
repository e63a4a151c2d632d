import { hasGstinChecksumWarning } from '@sootline/api-client';
import { randomInt, randomUUID } from 'node:crypto';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const DIGITS = '0123456789';

function createRandomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@sootline.example`;
}

export function createUniqueSerial(): string {
  return `A00${createRandomText(DIGITS, 8)}-21B`;
}

/** Return a Maharashtra GSTIN with a correct check character. */
export function createUniqueGstin(): string {
  const prefix = `27${createRandomText(LETTERS, 5)}${createRandomText(DIGITS, 4)}Z1Z`;
  const candidates = [...DIGITS, ...LETTERS].map((character) => prefix + character);
  return candidates.find((gstin) => !hasGstinChecksumWarning(gstin))!;
}
