import type { JobDetail } from '@sootline/api-client';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { IconName } from '@/components/ui';
import { joinDetails } from '@/lib/format';
import { getVerdictLabel } from '@/lib/qc-result-text';
import type { QcValues } from '@/lib/qc-values';
import { getErrorCodeMessage, i18n } from '@/localization';
import { listKeptPhotos } from '@/stores/drafts/qc-drafts';
import type { QcDraft } from '@/stores/drafts/qc-drafts';
import { listQcItems } from '@/stores/submission-queue/qc-submissions';
import { useSubmissionStores } from '@/stores/submission-queue-context';
import type { QueueItem } from '@/stores/submission-queue/queue-item';
import type { ColorName } from '@/theme';

const EXPLAINED_CODES = ['not_found', 'qc_locked', 'round_changed', 'version_conflict'] as const;

const STATUS_STYLES = {
  draft: { icon: 'edit', color: 'warning' },
  queued: { icon: 'clock', color: 'info' },
  refused: { icon: 'error', color: 'danger' },
} as const;

/** One filter's changes that the server has not confirmed. */
export interface PendingQc {
  draft: QcDraft;
  status: keyof typeof STATUS_STYLES;
  /** The filter's writes, in sending order. */
  items: QueueItem<'qc'>[];
  /** The values of the latest write. */
  queuedValues: QcValues | undefined;
  refusalCode: string | undefined;
}

interface PendingQcRow {
  icon: IconName;
  iconColor: ColorName;
  subtitle: string;
  subtitleColor: ColorName;
}

export function getQcRefusalMessage(code: string): string {
  const explainedCode = EXPLAINED_CODES.find((candidate) => candidate === code);
  return explainedCode ? i18n.t(`qc-entry:refusal.${explainedCode}`) : getErrorCodeMessage(code);
}

export function getPendingQcRow(pendingQc: PendingQc): PendingQcRow {
  const { draft, status, queuedValues, refusalCode } = pendingQc;
  const { icon, color } = STATUS_STYLES[status];
  const photoCount = listKeptPhotos(draft).length;
  const details = refusalCode
    ? getQcRefusalMessage(refusalCode)
    : joinDetails(
        queuedValues && queuedValues.qc_pass !== null && getVerdictLabel(queuedValues),
        photoCount > 0 && i18n.t('photoCount', { count: photoCount }),
      );
  const subtitle = joinDetails(i18n.t(`qc-entry:pending.${status}`), details);
  return { icon, iconColor: color, subtitle, subtitleColor: color };
}

export function usePendingQcList(): PendingQc[] {
  const { qcDrafts, queue } = useSubmissionStores();
  const drafts = useStore(qcDrafts.state, (state) => state.value);
  const allItems = useStore(queue.state, (state) => state.value);

  return drafts.map((draft) => {
    const items = listQcItems(allItems, draft.baseFilter.id);
    const refusalCode = items.find(({ refusal }) => refusal)?.refusal?.[0]?.code;
    const status = refusalCode ? 'refused' : items.length > 0 ? 'queued' : 'draft';
    return { draft, status, items, queuedValues: items.at(-1)?.payload.values, refusalCode };
  });
}

export function usePendingQc(filterId: string): PendingQc | undefined {
  return usePendingQcList().find(({ draft }) => draft.baseFilter.id === filterId);
}

/** Return the ListRow props that replace a filter's saved state while it has unsent changes. */
export function usePendingQcRow(filterId: string): PendingQcRow | undefined {
  const pendingQc = usePendingQc(filterId);
  return pendingQc && getPendingQcRow(pendingQc);
}

/** Return why the job's report and stage changes must wait, or undefined when they need not. */
export function useQcWaitReason(job: JobDetail): string | undefined {
  const { t } = useTranslation('qc-entry');
  // A write to a locked filter can never be applied, so it holds nothing up.
  const editableIds = job.filters.filter((filter) => filter.is_editable).map(({ id }) => id);
  const pendingQc = usePendingQcList().find(
    ({ draft, status }) => status !== 'draft' && editableIds.includes(draft.baseFilter.id),
  );
  if (!pendingQc) return undefined;
  const { serial } = pendingQc.draft.baseFilter;
  return t(pendingQc.refusalCode ? 'pending.waitForRefused' : 'pending.waitForQueued', { serial });
}
