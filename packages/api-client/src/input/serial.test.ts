import { expect, test } from 'vitest';

import { parseSerial } from './serial';

test.each([
  [' ab-1234 ', 'AB-1234'],
  ['AB–1234', 'AB-1234'],
  ['00012345', '00012345'],
  ['12E5', '12E5'],
  ['A'.repeat(30), 'A'.repeat(30)],
])('parses %j as %s', (input, value) => {
  expect(parseSerial(input)).toEqual({ ok: true, value });
});

test.each([
  ['ABC', 'too_short'],
  ['A'.repeat(31), 'too_long'],
  ['AB/1234', 'invalid_characters'],
  ['AB 1234', 'invalid_characters'],
  ['', 'required'],
])('refuses %j with %s', (input, error) => {
  expect(parseSerial(input)).toEqual({ ok: false, error });
});
