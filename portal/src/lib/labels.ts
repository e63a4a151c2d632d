import type { FilterType, Role } from '@sootline/api-client';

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
