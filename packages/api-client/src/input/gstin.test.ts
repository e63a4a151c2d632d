import { expect, test } from 'vitest';

import { getGstinStateCode, hasGstinChecksumWarning, parseGstin } from './gstin';
import { GST_STATES } from './states';

const VALID_ROWS = [
  ['27AAACZ9999Z1ZC', '27', '27AAACZ9999Z1ZC'],
  ['27aaacz9999z1zc', '27', '27AAACZ9999Z1ZC'],
  [' 27 AAACZ9999Z 1ZC ', '27', '27AAACZ9999Z1ZC'],
  ['27-AAACZ9999Z-1ZC', '27', '27AAACZ9999Z1ZC'],
  ['\u202a27\u2013AAACZ9999Z\u00a01ZC\u202c', '27', '27AAACZ9999Z1ZC'],
  ['08AAACZ9999Z1ZC', '08', '08AAACZ9999Z1ZC'],
  ['36AAACZ9999Z1ZD', '36', '36AAACZ9999Z1ZD'],
  ['38AAACZ9999Z1Z9', '38', '38AAACZ9999Z1Z9'],
  ['97AAACZ9999Z1Z5', '97', '97AAACZ9999Z1Z5'],
  ['32AAACZ9069Z1Z0', '32', '32AAACZ9069Z1Z0'],
];

test.each(VALID_ROWS)('parses %j in state %s', (input, stateCode, value) => {
  expect(parseGstin(input, stateCode)).toEqual({ ok: true, value });
});

test.each(VALID_ROWS)('gives no checksum warning for %j', (input) => {
  expect(hasGstinChecksumWarning(input)).toBe(false);
});

test.each([
  ['27AAACZ9999Z1ZC', '29', 'state_mismatch'],
  ['88AAACZ9999Z1Z4', '88', 'unknown_state'],
  ['12ABC', '12', 'invalid_format'],
  ['27AAACZ9999Z1ZC1', '27', 'invalid_format'],
  ['27AAACZ9999Z1CC', '27', 'invalid_format'],
  [' ', '27', 'required'],
])('refuses %j in state %s with %s', (input, stateCode, error) => {
  expect(parseGstin(input, stateCode)).toEqual({ ok: false, error });
});

test('accepts a wrong check character, with a warning', () => {
  expect(parseGstin('27AAACZ9999Z1ZA', '27').ok).toBe(true);
  expect(hasGstinChecksumWarning('27AAACZ9999Z1ZA')).toBe(true);
});

test('gives no checksum warning for an incomplete GSTIN', () => {
  expect(hasGstinChecksumWarning('27AAACZ')).toBe(false);
});

test.each([
  [' 27a', '27'],
  ['2', undefined],
  ['88AAA', undefined],
])('reads the state code of the partial GSTIN %j as %s', (input, expected) => {
  expect(getGstinStateCode(input)).toBe(expected);
});

test('lists the state codes 01 to 38 without the retired 25 and 28, and 97', () => {
  const expectedCodes = Array.from({ length: 38 }, (_, index) => `${index + 1}`.padStart(2, '0'))
    .filter((code) => code !== '25' && code !== '28')
    .concat('97');

  expect(GST_STATES.map((state) => state.code).sort()).toEqual(expectedCodes);
});
