import type { FilterType } from '@sootline/api-client';

import type { LocalPhoto } from '@/services/local-photos';

/** The job form's fields, exactly as typed. Drafts store this shape. */
export interface JobFormValues {
  vehicleRegistration: string;
  make: string;
  model: string;
  year: string;
  hasNoOdometer: boolean;
  odometerKm: string;
  engineHours: string;
  isVehicleOffRoad: boolean;
  filters: { filterId: string; serial: string; type: FilterType }[];
  /** The images that an edited job keeps. A new job has none. */
  uploadedImageIds: string[];
  photos: LocalPhoto[];
  /** Covers both lists. An entry whose photo or filter was removed is ignored. */
  filterIdsByPhotoId: Record<string, string>;
  notes: string;
}

export function areJobFormValuesEqual(first: JobFormValues, second: JobFormValues): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
