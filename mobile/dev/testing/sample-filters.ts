import type { FilterCleaning, FilterRecord, NextCleaning } from '@sootline/api-client';

import { buildOrganisation, createSampleId } from '../in-memory-api';

export function buildNextCleaning(overrides: Partial<NextCleaning> = {}): NextCleaning {
  return {
    unit: 'km',
    due_reading: 248_000,
    interval: 62_900,
    basis: 'own_intervals',
    interval_count: 2,
    due_date: null,
    is_due_soon: false,
    ...overrides,
  };
}

export function buildFilterCleaning(overrides: Partial<FilterCleaning> = {}): FilterCleaning {
  return {
    job_id: createSampleId(),
    ticket_number: 'DPF-2026-000118',
    centre_name: 'Chakan Service Centre',
    delivered_at: '2026-06-21T08:00:00Z',
    vehicle_registration: 'KA 51 AF 7710',
    odometer_km: 185_100,
    engine_hours: null,
    round_count: 1,
    back_pressure_before_kpa: 18.4,
    back_pressure_after_kpa: 4.2,
    back_pressure_reduction_percent: 77.2,
    mass_removed_grams: 310,
    cleaning_method: null,
    qc_pass: true,
    failure_reason: null,
    is_not_cleaned: false,
    ...overrides,
  };
}

export function buildFilterRecord(overrides: Partial<FilterRecord> = {}): FilterRecord {
  const { id, name } = buildOrganisation();
  const cleaning = buildFilterCleaning();
  return {
    serial: 'AB-1234',
    type: 'DPF',
    organisation_id: id,
    organisation_name: name,
    vehicle_registration: cleaning.vehicle_registration,
    cleaning_count: 1,
    last_delivered_at: cleaning.delivered_at,
    qc_pass: true,
    next_cleaning: null,
    vehicles: [],
    cleanings: [cleaning],
    ...overrides,
  };
}
