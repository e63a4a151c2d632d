import { hasOdometer } from '@sootline/api-client';
import type { JobDetail, Vehicle } from '@sootline/api-client';

import type { JobFormValues } from '@/stores/drafts/job-form-values';

type FilterValues = JobFormValues['filters'][number];

/** A known vehicle, or an earlier job. */
type EarlierVisit = Omit<Vehicle, 'last_job_id' | 'last_submitted_at'>;

export function createFilterValues(filterId: string): FilterValues {
  return { filterId, serial: '', type: 'DPF' };
}

export function createBlankValues(createId: () => string): JobFormValues {
  return {
    vehicleRegistration: '',
    make: '',
    model: '',
    year: '',
    hasNoOdometer: false,
    odometerKm: '',
    engineHours: '',
    isVehicleOffRoad: false,
    filters: [createFilterValues(createId())],
    uploadedImageIds: [],
    photos: [],
    filterIdsByPhotoId: {},
    notes: '',
  };
}

/** Return the fields that stay the same from one job of a vehicle to its next. */
export function getVehicleValues(
  visit: EarlierVisit,
): Pick<JobFormValues, 'vehicleRegistration' | 'make' | 'model' | 'year' | 'hasNoOdometer'> {
  return {
    vehicleRegistration: visit.vehicle_registration,
    make: visit.make,
    model: visit.model,
    year: String(visit.year),
    hasNoOdometer: !hasOdometer(visit),
  };
}

export function copyFilterValues(visit: EarlierVisit, createId: () => string): FilterValues[] {
  return visit.filters.map(({ serial, type }) => ({ filterId: createId(), serial, type }));
}

/** Return the values of a new job for the vehicle and filters of `job`. */
export function createRepeatValues(job: JobDetail, createId: () => string): JobFormValues {
  return {
    ...createBlankValues(createId),
    ...getVehicleValues(job),
    filters: copyFilterValues(job, createId),
  };
}

export function createEditValues(job: JobDetail): JobFormValues {
  const vehicleValues = getVehicleValues(job);
  const images = job.images.filter(({ kind }) => kind === 'intake');
  return {
    ...vehicleValues,
    odometerKm: vehicleValues.hasNoOdometer ? '' : String(job.odometer_km),
    engineHours: String(job.engine_hours ?? ''),
    isVehicleOffRoad: job.is_vehicle_off_road,
    filters: job.filters.map(({ id, serial, type }) => ({ filterId: id, serial, type })),
    uploadedImageIds: images.map(({ id }) => id),
    photos: [],
    filterIdsByPhotoId: Object.fromEntries(
      images.flatMap(({ id, filter_id }) => (filter_id ? [[id, filter_id]] : [])),
    ),
    notes: job.notes,
  };
}

export function listPhotoIds(values: Pick<JobFormValues, 'uploadedImageIds' | 'photos'>): string[] {
  return [...values.uploadedImageIds, ...values.photos.map(({ id }) => id)];
}
