import { expect, test } from 'vitest';

import { parseEmail } from './email';

test.each([
  [' Asha.Rao@Example.COM ', 'asha.rao@example.com'],
  ['\u200basha+yard@example.co.in\u00a0', 'asha+yard@example.co.in'],
])('parses %j as %s', (input, value) => {
  expect(parseEmail(input)).toEqual({ ok: true, value });
});

test.each([
  ['asha@example', 'invalid_format'],
  ['asha rao@example.com', 'invalid_format'],
  ['asha@example.com, ravi@example.com', 'invalid_format'],
  [' ', 'required'],
])('refuses %j with %s', (input, error) => {
  expect(parseEmail(input)).toEqual({ ok: false, error });
});
