import type { JobDetail } from '@sootline/api-client';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/use-is-online';
import { usePendingQcList, useQcWaitReason } from '@/hooks/use-pending-qc';

import { describeMissingRequirements } from './delivery-requirements';

/** Changes to a job are never queued. Return why none can be sent, or undefined when online. */
export function useOfflineReason(): string | undefined {
  const { t } = useTranslation('job-detail');
  return useIsOnline() ? undefined : t('offline');
}

/** Return why a rework or a report must wait, or undefined when it can be sent. */
export function useBlockedReason(job: JobDetail): string | undefined {
  const offlineReason = useOfflineReason();
  const qcWaitReason = useQcWaitReason(job);
  return offlineReason ?? qcWaitReason;
}

/** Return what the job needs before its next stage, or undefined when it needs nothing. */
export function useAdvanceRequirement(job: JobDetail): string | undefined {
  const { t } = useTranslation('job-detail');
  const qcWaitReason = useQcWaitReason(job);
  const pendingFilterIds = usePendingQcList().map(({ draft }) => draft.baseFilter.id);
  const unsavedFilter = job.filters.find(
    ({ id, is_editable }) => is_editable && pendingFilterIds.includes(id),
  );
  if (qcWaitReason) return qcWaitReason;
  // Delivery locks QC, so changes that were typed but not saved could never be sent.
  if (unsavedFilter && job.next_status === 'Delivery') {
    return t('blocked.unsavedQc', { serial: unsavedFilter.serial });
  }
  return describeMissingRequirements(job);
}
