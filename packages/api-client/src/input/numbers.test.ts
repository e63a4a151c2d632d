import { describe, expect, test } from 'vitest';

import { parseMeasurement, parseWholeNumber } from './numbers';

describe('parseWholeNumber', () => {
  test.each([
    ['1,25,000', 125000],
    ['125,000', 125000],
    [' 125000 ', 125000],
    ['1 25 000', 125000],
    ['௧௨௫', 125],
    ['0', 0],
  ])('parses %j as %d', (input, value) => {
    expect(parseWholeNumber(input)).toEqual({ ok: true, value });
  });

  test.each([
    ['12,5', 'invalid_format'],
    ['12.5', 'invalid_format'],
    ['0,125', 'invalid_format'],
    ['-5', 'invalid_format'],
    ['1e3', 'invalid_format'],
    ['', 'required'],
  ])('refuses %j with %s', (input, error) => {
    expect(parseWholeNumber(input)).toEqual({ ok: false, error });
  });

  test.each([
    ['9', { ok: false, error: 'too_small' }],
    ['10', { ok: true, value: 10 }],
    ['20', { ok: true, value: 20 }],
    ['21', { ok: false, error: 'too_large' }],
  ])('checks %s against inclusive limits', (input, expected) => {
    expect(parseWholeNumber(input, { min: 10, max: 20 })).toEqual(expected);
  });
});

describe('parseMeasurement', () => {
  test.each([
    ['14.620', '14.620'],
    ['12,5', '12.500'],
    ['.8', '0.800'],
    ['14.', '14.000'],
    ['14.6200', '14.620'],
  ])('parses %j as %s', (input, value) => {
    expect(parseMeasurement(input)).toEqual({ ok: true, value });
  });

  test.each([
    ['14.6.2', 'invalid_format'],
    ['1e3', 'invalid_format'],
    ['.', 'invalid_format'],
    ['0', 'not_positive'],
    ['-2.5', 'not_positive'],
    ['14.6205', 'too_many_decimals'],
    ['1000', 'too_large'],
    ['', 'required'],
  ])('refuses %j with %s', (input, error) => {
    expect(parseMeasurement(input, { max: 999.999 })).toEqual({ ok: false, error });
  });
});
