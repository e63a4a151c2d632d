import type {
  CleaningMethod,
  EmployeeRole,
  FailureReason,
  FilterType,
  JobStatus,
  Role,
} from '@sootline/api-client';

export const EMPLOYEE_ROLES = ['admin', 'centre_manager', 'technician'] satisfies EmployeeRole[];

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Administrator',
  centre_manager: 'Centre manager',
  technician: 'Technician',
  oem: 'Customer',
};

export const FILTER_TYPE_LABELS: Record<FilterType, string> = {
  DPF: 'DPF',
  DOC: 'DOC',
  DOC_DPF: 'DOC + DPF',
  SCR: 'SCR',
  OTHER: 'Other',
};

export const STATUS_LABELS: Record<JobStatus, string> = {
  Submitted: 'Submitted',
  Approved: 'Approved',
  CentreSelected: 'Centre selected',
  Accepted: 'Accepted',
  Logistics: 'Logistics',
  Processing: 'Processing',
  QualityCheck: 'Quality check',
  Delivery: 'Delivery',
  Delivered: 'Delivered',
  Disputed: 'Disputed',
  Closed: 'Closed',
  Rejected: 'Rejected',
  Cancelled: 'Cancelled',
};

export const FAILURE_REASON_LABELS: Record<FailureReason, string> = {
  cracked: 'Cracked',
  melted: 'Melted',
  soot_bypass: 'Soot bypass',
  oil_or_coolant: 'Oil or coolant',
  loose_core: 'Loose core',
  housing_damage: 'Housing damage',
  still_restricted: 'Still restricted',
  other: 'Other',
};

export const CLEANING_METHOD_LABELS: Record<CleaningMethod, string> = {
  pneumatic: 'Pneumatic',
  thermal: 'Thermal',
  aqueous: 'Aqueous',
  ultrasonic: 'Ultrasonic',
};

/** "Ravi Patil, technician". */
export function formatActor(name: string, role: Role): string {
  return `${name}, ${ROLE_LABELS[role].toLowerCase()}`;
}

export function formatAccountStatus(status: string): string {
  return status === 'Pending' ? 'Waiting' : status;
}
