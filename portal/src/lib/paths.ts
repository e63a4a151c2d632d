import type { Centre } from '@sootline/api-client';

/** The query parameter that opens a page's Add dialog. */
export const ADD_PARAM = 'add';

export type CentreChoice = Pick<Centre, 'id' | 'name'>;

/** The location state of a link to Add employee that preselects a centre. */
export interface AddEmployeeState {
  centre?: CentreChoice;
}

export function buildAddPath(pathname: string): string {
  return `${pathname}?${ADD_PARAM}=1`;
}

export function buildSearchPath(
  pathname: string,
  search: string,
  filters: Record<string, string> = {},
): string {
  return `${pathname}?${new URLSearchParams({ search, ...filters })}`;
}

export function buildAccountPath(organisationId: string): string {
  return `/accounts?status=all&id=${organisationId}`;
}

export function buildFilterPath(serial: string): string {
  return `/filters/${encodeURIComponent(serial)}`;
}
