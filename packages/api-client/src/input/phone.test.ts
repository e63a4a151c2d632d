import { expect, test } from 'vitest';

import { formatPhone, parsePhone } from './phone';

test.each([
  ['9876543210', '+919876543210'],
  ['+91 98765 43210', '+919876543210'],
  ['098765-43210', '+919876543210'],
  ['\u202a+91\u00a098765\u00a043210\u202c', '+919876543210'],
  ['91 98765 43210', '+919876543210'],
  ['+91 (0) 98765 43210', '+919876543210'],
  ['९८७६५४३२१०', '+919876543210'],
  ['9198765432', '+919198765432'],
  ['020-26123456', '+912026123456'],
  ['+971 50 123 4567', '+971501234567'],
])('parses %j as %s', (input, value) => {
  expect(parsePhone(input)).toEqual({ ok: true, value });
});

test.each([
  ['987654321', 'invalid_format'],
  ['+91 98765 4321', 'invalid_format'],
  ['9876543210 / 9876543211', 'invalid_format'],
  ['', 'required'],
])('refuses %j with %s', (input, error) => {
  expect(parsePhone(input)).toEqual({ ok: false, error });
});

test.each([
  ['+919876543210', '+91 98765 43210'],
  ['+912026123456', '+91 20 2612 3456'],
  ['+912532345678', '+91 25323 45678'],
  ['+4915112345678', '+4915112345678'],
])('formats the phone number %s as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});
