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
