import type { JobDetail, JobFilter } from '@sootline/api-client';

import { i18n } from '@/localization';

// More serials than this would fill the footer; the checklist names every one.
const MAX_NAMED_SERIAL_COUNT = 3;

/** Say what `filter` lacks for Delivery. Return undefined when it is complete. */
export function getFilterRequirement(job: JobDetail, filter: JobFilter): string | undefined {
  const codes = job.missing_requirements
    .filter(({ filter_id }) => filter_id === filter.id)
    .map(({ code }) => code);
  const needsValues = codes.includes('missing_qc_values');
  const needsPhoto = codes.includes('missing_after_image');
  if (needsValues && needsPhoto) return i18n.t('job-detail:checklist.needsValuesAndPhoto');
  if (needsValues) return i18n.t('job-detail:checklist.needsValues');
  return needsPhoto ? i18n.t('job-detail:checklist.needsPhoto') : undefined;
}

export function getReportRequirement(
  job: JobDetail,
): 'missing_report' | 'outdated_report' | undefined {
  return job.missing_requirements
    .map(({ code }) => code)
    .find((code) => code === 'missing_report' || code === 'outdated_report');
}

function formatSerials(serials: string[]): string {
  const namedSerials = serials.slice(0, MAX_NAMED_SERIAL_COUNT).join(', ');
  const count = serials.length - MAX_NAMED_SERIAL_COUNT;
  return count > 0
    ? i18n.t('job-detail:blocked.moreFilters', { serials: namedSerials, count })
    : namedSerials;
}

/** Say why the job cannot advance to Delivery. Return undefined when nothing blocks its next stage. */
export function describeMissingRequirements(job: JobDetail): string | undefined {
  if (job.next_status !== 'Delivery') return undefined;
  const serials = job.filters
    .filter((filter) => getFilterRequirement(job, filter) !== undefined)
    .map(({ serial }) => serial);
  const reportRequirement = getReportRequirement(job);

  if (serials.length === 0)
    return reportRequirement && i18n.t(`job-detail:blocked.${reportRequirement}`);
  return i18n.t(
    reportRequirement ? 'job-detail:blocked.filtersAndReport' : 'job-detail:blocked.filters',
    {
      count: serials.length,
      serials: formatSerials(serials),
    },
  );
}
