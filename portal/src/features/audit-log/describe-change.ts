import { formatPhone, type AuditAction, type AuditChange } from '@sootline/api-client';

/** Describe a change's values. The server sends none for a password. */
export function describeChange({ field, before, after }: AuditChange, action: AuditAction): string {
  const formatValue = (value: string | null) =>
    value && field === 'phone' ? formatPhone(value) : (value ?? 'empty');

  if (before === null && after === null) return 'changed';
  if (action !== 'update') return formatValue(after ?? before);
  return `${formatValue(before)} → ${formatValue(after)}`;
}
