import { expect, it } from 'vitest';

import { centreSchema } from './centre-schema';

const VALUES = {
  name: ' Chakan Service Centre ',
  city: { name: 'Pune', state: 'Maharashtra', latitude: 18.52, longitude: 73.86 },
  address: '',
  phone: '098765 43210',
  capacity: '1,200',
  is_accepting_jobs: true,
};

it('converts typed values to the request body', () => {
  expect(centreSchema.parse(VALUES)).toEqual({
    name: 'Chakan Service Centre',
    city: 'Pune, Maharashtra',
    latitude: 18.52,
    longitude: 73.86,
    address: '',
    phone: '+919876543210',
    capacity: 1200,
    is_accepting_jobs: true,
  });
});

it('accepts a blank phone number', () => {
  expect(centreSchema.parse({ ...VALUES, phone: ' ' }).phone).toBe('');
});

it.each([
  ['name', ' '],
  ['city', null],
  ['phone', '12345'],
  ['capacity', '0'],
  ['capacity', '2.5'],
])('reports %s %o at its field', (fieldName, value) => {
  const { error } = centreSchema.safeParse({ ...VALUES, [fieldName]: value });

  expect(error?.issues.map((issue) => issue.path)).toEqual([[fieldName]]);
});
