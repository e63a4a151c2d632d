import type { Vehicle } from '@sootline/api-client';

import type { JobPayload } from './job-form';

export interface LowReading {
  field: 'odometerKm' | 'engineHours';
  value: number;
  lastValue: number;
}

/** Return the reading in `payload` that is below the vehicle's last one, which suggests a typo. */
export function findLowReading(
  payload: JobPayload,
  hasNoOdometer: boolean,
  vehicle: Vehicle,
): LowReading | undefined {
  if (!hasNoOdometer && payload.odometer_km < vehicle.odometer_km) {
    return { field: 'odometerKm', value: payload.odometer_km, lastValue: vehicle.odometer_km };
  }
  const hours = payload.engine_hours ?? null;
  if (hours !== null && vehicle.engine_hours !== null && hours < vehicle.engine_hours) {
    return { field: 'engineHours', value: hours, lastValue: vehicle.engine_hours };
  }
  return undefined;
}
