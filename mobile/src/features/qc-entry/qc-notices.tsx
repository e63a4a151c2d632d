import type { JobDetail, JobFilter } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { getQcRefusalMessage, type PendingQc } from '@/hooks/use-pending-qc';
import { useSubmissionStores } from '@/stores/submission-queue-context';

const CONFLICT_CODES = ['version_conflict', 'round_changed'];

/** Say why the filter is read-only, or what a change does to the job's report. */
export function FilterNotice({ job, filter }: { job: JobDetail; filter: JobFilter }): ReactNode {
  const { t } = useTranslation('qc-entry');
  if (!filter.is_editable) {
    const message = t(filter.qc_pass === null ? 'locked.notOpen' : 'locked.finished');
    return <Notice icon="lock" title={t('locked.title')} message={message} />;
  }
  if (!job.report || job.report.is_outdated) return null;
  return (
    <Notice tone="warning" title={t('reportWarning.title')} message={t('reportWarning.message')} />
  );
}

interface QueueNoticeProps {
  pendingQc: PendingQc;
  onCompare?: () => void;
}

/** Say what has become of the filter's saved changes. */
export function QueueNotice({ pendingQc, onCompare }: QueueNoticeProps): ReactNode {
  const { t } = useTranslation(['qc-entry', 'common']);
  const { queue } = useSubmissionStores();
  const isOnline = useIsOnline();
  const hasQueueFailed = useStore(queue.activity, (state) => state.failedItemId !== null);
  const { status, refusalCode } = pendingQc;

  if (refusalCode) {
    const canCompare = onCompare && CONFLICT_CODES.includes(refusalCode);
    return (
      <Notice
        tone="danger"
        title={t('pending.refused')}
        message={t('keptBelow', { reason: getQcRefusalMessage(refusalCode) })}
        action={canCompare ? { label: t('pending.compare'), onPress: onCompare } : undefined}
      />
    );
  }
  if (status === 'draft') return null;
  return (
    <Notice
      icon="clock"
      title={t('pending.queued')}
      message={t('pending.queuedMessage')}
      action={
        isOnline && hasQueueFailed
          ? { label: t('common:actions.retry'), onPress: queue.resume }
          : undefined
      }
    />
  );
}
