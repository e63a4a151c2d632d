import type { JobDetail } from '@sootline/api-client';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/use-is-online';
import { useQcWaitReason } from '@/hooks/use-pending-qc';

/** Changes to a job are never queued. Return why none can be sent, or undefined when online. */
export function useOfflineReason(): string | undefined {
  const { t } = useTranslation('job-detail');
  return useIsOnline() ? undefined : t('offline');
}

/** Return why a stage change or a report must wait, or undefined when it can be sent. */
export function useBlockedReason(job: JobDetail): string | undefined {
  const offlineReason = useOfflineReason();
  const qcWaitReason = useQcWaitReason(job);
  return offlineReason ?? qcWaitReason;
}
