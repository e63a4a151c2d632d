import { buildJobFilter } from '@/dev/in-memory-api';
import type { QcInput } from '@/lib/qc-values';

import { createQcSchema, findNewIncreases, toQcInput } from './qc-form';

function parseInput(input: Partial<QcInput>) {
  const { pressureUnit = 'kpa' } = input;
  return createQcSchema(pressureUnit).safeParse({
    ...toQcInput(buildJobFilter(), pressureUnit),
    ...input,
  });
}

it.each([
  ['weight_before_kg', '14.620', '14.620'],
  ['weight_before_kg', '12,5', '12.500'],
  ['weight_before_kg', '  ', null],
  ['back_pressure_before_kpa', '.8', '0.800'],
] as const)('reads %s %j as %j', (field, text, expectedValue) => {
  expect(parseInput({ [field]: text }).data?.[field]).toBe(expectedValue);
});

it.each([
  ['weight_before_kg', '14.6.2', 'Enter a number, such as 14.6.'],
  ['weight_before_kg', '0', 'Must be above zero.'],
  ['weight_after_kg', '14620', 'Must be below 10,000.'],
  ['back_pressure_before_kpa', '1e3', 'Enter a number, such as 14.6.'],
  ['back_pressure_after_kpa', '4.2001', 'Use at most 3 decimals.'],
])('refuses %s %j', (field, text, message) => {
  expect(parseInput({ [field]: text }).error?.issues).toMatchObject([{ path: [field], message }]);
});

it.each([
  ['0.004', 'Must be above zero.'],
  ['100000', 'Must be below 1,00,000.'],
])('checks %s mbar against the limits in kPa', (text, message) => {
  const { error } = parseInput({ pressureUnit: 'mbar', back_pressure_before_kpa: text });

  expect(error?.issues).toMatchObject([{ message }]);
});

it('reports a missing failure reason together with an invalid value', () => {
  const { error } = parseInput({ qc_pass: false, weight_before_kg: 'abc' });

  expect(error?.issues.map(({ path }) => path[0])).toEqual(['weight_before_kg', 'failure_reason']);
});

it('drops the failure fields of a filter that passes', () => {
  const { data } = parseInput({
    qc_pass: true,
    failure_reason: 'cracked',
    failure_note: 'Ring crack',
    is_not_cleaned: true,
  });

  expect(data).toMatchObject({ failure_reason: null, failure_note: '', is_not_cleaned: false });
});

it('uses the before value as the after value of a filter that was not cleaned', () => {
  const { data } = parseInput({
    qc_pass: false,
    failure_reason: 'cracked',
    is_not_cleaned: true,
    weight_before_kg: '14.6',
    weight_after_kg: 'abc',
  });

  expect(data?.weight_after_kg).toBe('14.600');
});

it('does not load the copied after value of a filter that was not cleaned', () => {
  const filter = buildJobFilter({ is_not_cleaned: true, weight_after_kg: '14.600' });

  expect(toQcInput(filter, 'kpa').weight_after_kg).toBe('');
});

describe('findNewIncreases', () => {
  const values = buildJobFilter({ weight_before_kg: '9.000', weight_after_kg: '10.000' });

  it('compares the values as numbers', () => {
    expect(findNewIncreases(values, buildJobFilter())).toMatchObject([{ name: 'weight' }]);
  });

  it('ignores an increase that is already saved', () => {
    expect(findNewIncreases(values, values)).toEqual([]);
  });
});
