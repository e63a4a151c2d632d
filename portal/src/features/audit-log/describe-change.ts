import { formatPhone, type AuditAction, type AuditChange } from '@sootline/api-client';

import { formatAccountStatus } from '@/lib/labels';

/** Describe a change's values. The server sends none for a password. */
export function describeChange({ field, before, after }: AuditChange, action: AuditAction): string {
  if (before === null && after === null) return 'changed';
  if (action !== 'update') return formatValue(field, after ?? before);
  return `${formatValue(field, before)} → ${formatValue(field, after)}`;
}

function formatValue(field: string, value: string | null): string {
  if (value === null) return 'empty';
  if (field === 'phone') return formatPhone(value);
  return field === 'status' ? formatAccountStatus(value) : value;
}
