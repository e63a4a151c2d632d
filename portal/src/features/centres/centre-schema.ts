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
  { name: z.string(), latitude: z.number().nullable(), longitude: z.number().nullable() },
  'Choose a city from the list.',
);

/** A gazetteer row, or the city that a centre already has, which has no state. */
export type CityChoice = z.infer<typeof citySchema> & { state?: string };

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
  .transform(({ city: { name: city, latitude, longitude }, ...fields }) => ({
    ...fields,
    city,
    latitude,
    longitude,
  }));
