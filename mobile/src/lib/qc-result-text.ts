import type { JobFilter } from '@sootline/api-client';

import { i18n } from '@/localization';

import { formatNumber } from './format';

export function getVerdictLabel(filter: Pick<JobFilter, 'qc_pass' | 'is_not_cleaned'>): string {
  if (filter.is_not_cleaned) return i18n.t('job:verdict.notCleaned');
  return i18n.t(filter.qc_pass ? 'job:verdict.passed' : 'job:verdict.failed');
}

/** Format a reduction as the signed change of the value: 77.2 is "−77%" and -5 is "+5%". */
export function formatReduction(reductionPercent: number): string {
  const magnitude = Math.round(Math.abs(reductionPercent));
  if (magnitude === 0) return '0%';
  return `${reductionPercent > 0 ? '−' : '+'}${formatNumber(magnitude)}%`;
}

/** Format one of the API's three-decimal strings without its trailing zeros. */
export function formatMeasurement(value: string | null): string {
  return formatNumber(Number(value), 3);
}
