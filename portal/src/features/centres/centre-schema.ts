import { parseGstin, parseWholeNumber, toZodTransform } from '@sootline/api-client';
import type { CentreInputRequest } from '@sootline/api-client';
import { z, type ZodType } from 'zod';

import { pickChangedFields } from '@/lib/changed-fields';
import { optionalPhoneSchema } from '@/lib/contact-schemas';
import {
  createOptionalParsedSchema,
  createOptionalTextSchema,
  createTextSchema,
} from '@/lib/field-schemas';
import { formatNumber } from '@/lib/format';

import { parseCoordinates, type CoordinatesErrorCode } from './coordinates';

const CAPACITY_RANGE = { min: 1, max: 10_000 };

const COORDINATES_MESSAGES: Record<CoordinatesErrorCode, string> = {
  invalid_format: 'Enter the latitude and longitude in degrees, like 18.7606, 73.8636.',
  swapped: 'These look swapped. Put the latitude, the smaller number, first.',
  outside_india: 'This point is outside India. Check the numbers.',
};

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

const optionalGstinSchema = createOptionalParsedSchema(
  toZodTransform(parseGstin, (code) =>
    code === 'unknown_state'
      ? 'The first two digits are not a state code.'
      : 'A GSTIN has 15 characters, like 27AAPFU0939F1ZV.',
  ),
);

const commonSchema = z.object({
  name: createTextSchema('Enter the centre’s name.', 120),
  address: createOptionalTextSchema(500),
  phone: optionalPhoneSchema,
  gstin: optionalGstinSchema,
  capacity: z.string().transform(
    toZodTransform(
      (input) => parseWholeNumber(input, CAPACITY_RANGE),
      () => `Enter a whole number from 1 to ${formatNumber(CAPACITY_RANGE.max)}.`,
    ),
  ),
  is_accepting_jobs: z.boolean(),
});

export const centreSchema: ZodType<CentreInputRequest> = z
  .discriminatedUnion('has_typed_location', [
    commonSchema.extend({ has_typed_location: z.literal(false), city: citySchema }),
    commonSchema.extend({
      has_typed_location: z.literal(true),
      town: createTextSchema('Enter the town’s name.', 100),
      coordinates: z
        .string()
        .transform(toZodTransform(parseCoordinates, (code) => COORDINATES_MESSAGES[code])),
    }),
  ])
  .transform((values) => {
    const { name, address, phone, gstin, capacity, is_accepting_jobs } = values;
    const city = values.has_typed_location ? values.town : formatCity(values.city);
    const { latitude, longitude } = values.has_typed_location ? values.coordinates : values.city;
    return { name, address, phone, gstin, capacity, is_accepting_jobs, city, latitude, longitude };
  });

/** Return the changed fields. The server takes the two coordinates only as a pair. */
export function getCentreChanges(
  body: CentreInputRequest,
  centre: CentreInputRequest,
): Partial<CentreInputRequest> {
  const changes = pickChangedFields(body, centre);
  const hasMoved = 'latitude' in changes || 'longitude' in changes;
  return hasMoved ? { ...changes, latitude: body.latitude, longitude: body.longitude } : changes;
}
