export function buildSearchPath(pathname: string, search: string): string {
  return `${pathname}?${new URLSearchParams({ search })}`;
}

export function buildFilterPath(serial: string): string {
  return `/filters/${encodeURIComponent(serial)}`;
}
