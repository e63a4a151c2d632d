import type {
  Centre,
  JobDetail,
  JobFilter,
  JobImage,
  JobReport,
  JobSummary,
  Me,
  StageEvent,
} from '@sootline/api-client';

type MyOrganisation = NonNullable<Me['organisation']>;

const TIMESTAMP = '2027-01-08T10:02:00+05:30';

let sampleCount = 0;

function getNextSampleNumber(digitCount: number): string {
  sampleCount += 1;
  return String(sampleCount).padStart(digitCount, '0');
}

export function createSampleId(): string {
  return `00000000-0000-4000-8000-${getNextSampleNumber(12)}`;
}

// Shared by the samples, so that the sample users can see the sample jobs.
const ORGANISATION_ID = createSampleId();
const CENTRE_ID = createSampleId();

export function buildOrganisation(overrides: Partial<MyOrganisation> = {}): MyOrganisation {
  return {
    id: ORGANISATION_ID,
    name: 'Deccan Motors Pvt Ltd',
    gstin: '27AAACZ9999Z1ZC',
    state_code: '27',
    address: 'Plot 14, MIDC Bhosari, Pune',
    status: 'Approved',
    reject_reason: '',
    created_at: TIMESTAMP,
    ...overrides,
  };
}

/** Build the centre of the sample staff. For another centre, pass `id: createSampleId()`. */
export function buildCentre(overrides: Partial<Centre> = {}): Centre {
  return {
    id: CENTRE_ID,
    name: 'Chakan Service Centre',
    city: 'Chakan',
    address: 'Gate 3, MIDC Chakan',
    phone: '+912026123456',
    latitude: 18.76,
    longitude: 73.86,
    capacity: 20,
    capacity_status: 'has_space',
    distance_km: null,
    open_job_count: null,
    has_active_staff: null,
    usual_turnaround_days: null,
    pass_rate_percent: null,
    gstin: '',
    is_active: true,
    is_accepting_jobs: true,
    ...overrides,
  };
}

/** Build the owner of an approved organisation. */
export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    id: createSampleId(),
    name: 'Asha Rao',
    email: `user${getNextSampleNumber(1)}@example.com`,
    phone: '+919876543210',
    role: 'oem',
    is_owner: true,
    organisation: buildOrganisation(),
    centre: null,
    ...overrides,
  };
}

export function buildStaffMe(overrides: Partial<Me> = {}): Me {
  return buildMe({
    name: 'Imran Shaikh',
    role: 'technician',
    is_owner: false,
    organisation: null,
    centre: buildCentre(),
    ...overrides,
  });
}

export function buildJobSummary(overrides: Partial<JobSummary> = {}): JobSummary {
  return {
    id: createSampleId(),
    ticket_number: `DPF-2027-${getNextSampleNumber(6)}`,
    status: 'Submitted',
    version: 1,
    vehicle_registration: 'MH 12 QW 4821',
    make: 'Tata',
    model: 'Signa 4825',
    organisation_name: buildOrganisation().name,
    centre_name: null,
    filter_count: 1,
    pending_qc_count: 0,
    cover_image_id: createSampleId(),
    thumbnail_url: 'https://api.test/thumbnails/cover',
    is_vehicle_off_road: false,
    promised_date: null,
    is_overdue: false,
    status_changed_at: TIMESTAMP,
    updated_at: TIMESTAMP,
    created_at: TIMESTAMP,
    ...overrides,
  };
}

export function buildJobFilter(overrides: Partial<JobFilter> = {}): JobFilter {
  return {
    id: createSampleId(),
    serial: `DPF-${getNextSampleNumber(5)}`,
    type: 'DPF',
    version: 1,
    is_editable: false,
    round_number: 1,
    back_pressure_before_kpa: null,
    back_pressure_after_kpa: null,
    weight_before_kg: null,
    weight_after_kg: null,
    initial_back_pressure_kpa: null,
    initial_weight_kg: null,
    back_pressure_reduction_percent: null,
    mass_removed_grams: null,
    qc_pass: null,
    failure_reason: null,
    failure_note: '',
    is_not_cleaned: false,
    cleaning_method: null,
    checked_by_name: null,
    checked_at: null,
    earlier_rounds: [],
    other_open_job: null,
    earlier_cleanings: null,
    ...overrides,
  };
}

export function buildJobImage(overrides: Partial<JobImage> = {}): JobImage {
  const id = overrides.id ?? createSampleId();
  return {
    id,
    kind: 'intake',
    filter_id: null,
    event_id: null,
    round_number: null,
    storage_key: `images/${id}.jpg`,
    url: `https://api.test/images/${id}`,
    thumbnail_url: `https://api.test/thumbnails/${id}`,
    width: 2000,
    height: 1500,
    ...overrides,
  };
}

export function buildJobReport(overrides: Partial<JobReport> = {}): JobReport {
  return {
    id: createSampleId(),
    revision: 1,
    source: 'uploaded',
    file_name: 'report.pdf',
    size_bytes: 48_000,
    is_outdated: false,
    created_at: TIMESTAMP,
    ...overrides,
  };
}

export function buildStageEvent(overrides: Partial<StageEvent> = {}): StageEvent {
  return {
    id: createSampleId(),
    action: 'submit',
    from_status: null,
    to_status: 'Submitted',
    actor_name: 'Asha Rao',
    actor_role: 'oem',
    note: '',
    filter_ids: [],
    shipment: null,
    can_edit_shipment: false,
    occurred_at: TIMESTAMP,
    ...overrides,
  };
}

/** Build a Submitted job. Staff see a job only when it has `centre: buildCentre()`. */
export function buildJobDetail(overrides: Partial<JobDetail> = {}): JobDetail {
  const filters = overrides.filters ?? [buildJobFilter()];
  return {
    ...buildJobSummary({ filter_count: filters.length }),
    year: 2023,
    odometer_km: 184_200,
    engine_hours: null,
    notes: '',
    closed_at: null,
    organisation: buildOrganisation(),
    contact: { name: 'Asha Rao', phone: '+919876543210' },
    pickup: null,
    centre: null,
    filters,
    images: [buildJobImage()],
    events: [buildStageEvent()],
    transfers: [],
    promised_date_changes: [],
    suggested_promised_date: null,
    comment_count: 0,
    report: null,
    earlier_reports: [],
    allowed_actions: [],
    next_status: null,
    can_edit_qc: false,
    can_edit: false,
    can_change_promised_date: false,
    can_mark_vehicle_off_road: false,
    missing_requirements: [],
    ...overrides,
  };
}
