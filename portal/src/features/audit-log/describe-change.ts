import type { AuditAction, AuditChange } from '@sootline/api-client';

/** Describe a change's values. The server sends none for a password. */
export function describeChange({ before, after }: AuditChange, action: AuditAction): string {
  if (before === null && after === null) return 'changed';
  if (action !== 'update') return after ?? before ?? '';
  return `${before ?? 'empty'} → ${after ?? 'empty'}`;
}
