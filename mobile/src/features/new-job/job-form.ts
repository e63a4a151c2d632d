import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_SERIAL_LENGTH,
  MIN_SERIAL_LENGTH,
  parseSerial,
  parseWholeNumber,
  toZodTransform,
} from '@sootline/api-client';
import type { FilterType } from '@sootline/api-client';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { formatNumber } from '@/lib/format';
import { createNoteSchema } from '@/lib/note-schema';
import { i18n } from '@/localization';
import type { JobFormValues } from '@/stores/drafts/job-form-values';
import type { QueuePayloads } from '@/stores/submission-queue/queue-item';

import { listPhotoIds } from './form-values';

// The server's limits, repeated so that the form can be checked offline.
export const MAX_FILTER_COUNT = 10;
export const MAX_PHOTO_COUNT = 10;
const MAX_REGISTRATION_LENGTH = 40;
const MAX_MAKE_OR_MODEL_LENGTH = 60;
const MIN_YEAR = 1950;
export const MAX_ODOMETER_KM = 9_999_999;
const MAX_ENGINE_HOURS = 999_999;

export const FILTER_TYPES = ['DPF', 'DOC', 'DOC_DPF', 'SCR', 'OTHER'] satisfies FilterType[];

export const VEHICLE_FIELDS = [
  'vehicleRegistration',
  'make',
  'model',
  'year',
  'odometerKm',
  'engineHours',
] as const;

export type JobPayload = QueuePayloads['job'];
export type JobForm = UseFormReturn<JobFormValues, unknown, JobPayload>;

const t = i18n.getFixedT(null, ['new-job', 'common']);

function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, t('common:field.tooLong', { maxLength }));
}

function createYearSchema() {
  const range = { min: MIN_YEAR, max: new Date().getFullYear() + 1 };
  return z.string().transform(
    toZodTransform(
      (input) => parseWholeNumber(input, range),
      () => t('errors.year', range),
    ),
  );
}

/** Without a `requiredMessage`, an empty input parses to null. */
function createReadingSchema(max: number, requiredMessage?: string) {
  const parseReading = toZodTransform(
    (input) => parseWholeNumber(input, { max }),
    (code) => {
      if (code === 'required' && requiredMessage) return requiredMessage;
      if (code === 'too_large') return t('errors.tooLarge', { max: formatNumber(max) });
      return t('errors.wholeNumber');
    },
  );
  return z
    .string()
    .transform((input, context) =>
      !requiredMessage && input.trim() === '' ? null : parseReading(input, context),
    );
}

function createVehicleSchema(hasNoOdometer: boolean) {
  return z.object({
    vehicleRegistration: createTextSchema(MAX_REGISTRATION_LENGTH).min(
      1,
      t('errors.registrationRequired'),
    ),
    make: createTextSchema(MAX_MAKE_OR_MODEL_LENGTH).min(1, t('errors.makeRequired')),
    model: createTextSchema(MAX_MAKE_OR_MODEL_LENGTH).min(1, t('errors.modelRequired')),
    year: createYearSchema(),
    hasNoOdometer: z.boolean(),
    odometerKm: hasNoOdometer
      ? z.string().transform(() => null)
      : createReadingSchema(MAX_ODOMETER_KM, t('errors.odometerRequired')),
    engineHours: createReadingSchema(
      MAX_ENGINE_HOURS,
      hasNoOdometer ? t('errors.engineHoursRequired') : undefined,
    ),
  });
}

type ParsedVehicle = z.output<ReturnType<typeof createVehicleSchema>>;

/** Return the parsed vehicle fields, or undefined while one of them is invalid. */
export function parseVehicle(values: JobFormValues): ParsedVehicle | undefined {
  return createVehicleSchema(values.hasNoOdometer).safeParse(values).data;
}

function createJobSchema(values: JobFormValues): z.ZodType<JobPayload, JobFormValues> {
  const serialSchema = z
    .string()
    .transform(
      toZodTransform(parseSerial, (code) =>
        t(`errors.serial.${code}`, { min: MIN_SERIAL_LENGTH, max: MAX_SERIAL_LENGTH }),
      ),
    );
  return createVehicleSchema(values.hasNoOdometer)
    .extend({
      isVehicleOffRoad: z.boolean(),
      filters: z.array(
        z.object({ filterId: z.string(), serial: serialSchema, type: z.enum(FILTER_TYPES) }),
      ),
      uploadedImageIds: z.array(z.string()),
      photos: z
        .array(z.object({ id: z.string(), path: z.string() }))
        .min(values.uploadedImageIds.length > 0 ? 0 : 1, t('errors.photoRequired')),
      filterIdsByPhotoId: z.record(z.string(), z.string()),
      notes: createNoteSchema(),
    })
    .transform((job) => ({
      vehicle_registration: job.vehicleRegistration,
      make: job.make,
      model: job.model,
      year: job.year,
      odometer_km: job.odometerKm ?? 0,
      engine_hours: job.engineHours,
      is_vehicle_off_road: job.isVehicleOffRoad,
      notes: job.notes,
      filters: job.filters.map(({ filterId, serial, type }) => ({
        id: filterId,
        serial,
        type,
        image_ids: listPhotoIds(job).filter((id) => job.filterIdsByPhotoId[id] === filterId),
      })),
    }));
}

export function useJobForm(defaultValues: JobFormValues): JobForm {
  return useForm<JobFormValues, unknown, JobPayload>({
    defaultValues,
    resolver: (values, context, options) =>
      zodResolver(createJobSchema(values))(values, context, options),
    mode: 'onTouched',
  });
}

/** For each filter, return the index of an earlier filter with the same serial, or null. */
export function findDuplicateSerials(filters: JobFormValues['filters']): (number | null)[] {
  const serials = filters.map(({ serial }) => {
    const result = parseSerial(serial);
    return result.ok ? result.value : null;
  });
  return serials.map((serial, index) => {
    const firstIndex = serials.indexOf(serial);
    return serial !== null && firstIndex < index ? firstIndex : null;
  });
}
