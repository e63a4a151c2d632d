import { parseWholeNumber, toZodTransform } from '@sootline/api-client';
import { z } from 'zod';

import {
  createOptionalTextSchema,
  createTextSchema,
  optionalPhoneSchema,
} from '@/lib/field-schemas';
import { formatNumber } from '@/lib/format';

const CAPACITY_RANGE = { min: 1, max: 10_000 };

const citySchema = z.object(
  {
    name: z.string(),
    state: z.string().optional(),
    latitude: z.number().nullable(),
    longitude: z.number().nullable(),
  },
  'Choose a city from the list.',
);

/** A gazetteer row, or a centre's stored city, whose name already includes the state. */
export type CityChoice = z.infer<typeof citySchema>;

export function formatCity({ name, state }: CityChoice): string {
  return state ? `${name}, ${state}` : name;
}

export const centreSchema = z
  .object({
    name: createTextSchema('Enter the centre’s name.', 120),
    city: citySchema,
    address: createOptionalTextSchema(500),
    phone: optionalPhoneSchema,
    capacity: z.string().transform(
      toZodTransform(
        (input) => parseWholeNumber(input, CAPACITY_RANGE),
        () => `Enter a whole number from 1 to ${formatNumber(CAPACITY_RANGE.max)}.`,
      ),
    ),
    is_accepting_jobs: z.boolean(),
  })
  .transform(({ city, ...fields }) => ({
    ...fields,
    city: formatCity(city),
    latitude: city.latitude,
    longitude: city.longitude,
  }));
