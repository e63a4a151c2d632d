import { expect, it } from 'vitest';

import { getCentreChanges, centreSchema } from './centre-schema';

const VALUES = {
  name: ' Chakan Service Centre ',
  city: { name: 'Pune', state: 'Maharashtra', latitude: 18.52, longitude: 73.86 },
  has_typed_location: false,
  town: 'Chakan',
  coordinates: '',
  gstin: '27 aapfu 0939f1zv',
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
    gstin: '27AAPFU0939F1ZV',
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
  ['gstin', '12ABC'],
  ['capacity', '0'],
  ['capacity', '2.5'],
])('reports %s %o at its field', (fieldName, value) => {
  const { error } = centreSchema.safeParse({ ...VALUES, [fieldName]: value });

  expect(error?.issues.map((issue) => issue.path)).toEqual([[fieldName]]);
});

it.each(['18.76, 73.86', ' 18.76 73.86 ', '18.76° N, 73.86° E', '(18.76,73.86)'])(
  'uses the typed town with the coordinates %o',
  (coordinates) => {
    const body = centreSchema.parse({ ...VALUES, has_typed_location: true, coordinates });

    expect(body).toMatchObject({ city: 'Chakan', latitude: 18.76, longitude: 73.86 });
  },
);

it.each([
  ['18.76', 'latitude and longitude'],
  ['73.86, 18.76', 'swapped'],
  ['-18.76, 73.86', 'outside India'],
])('explains what is wrong with the coordinates %s', (coordinates, expected) => {
  const { error } = centreSchema.safeParse({ ...VALUES, has_typed_location: true, coordinates });

  expect(error?.issues[0]?.message).toContain(expected);
});

it('sends both coordinates when only one has changed', () => {
  const centre = { name: 'Chakan', city: 'Chakan', latitude: 18.76, longitude: 73.86 };

  expect(getCentreChanges({ ...centre, latitude: 18.77 }, centre)).toEqual({
    latitude: 18.77,
    longitude: 73.86,
  });
});
