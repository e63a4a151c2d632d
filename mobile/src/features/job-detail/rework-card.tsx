import { reworkJob, type JobDetail } from '@sootline/api-client';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, ReasonSheet } from '@/components/ui';

import { FilterCheckboxes } from './filter-checkboxes';
import { useBlockedReason } from './use-blocked-reason';
import { useStageAction } from './use-stage-action';

export function ReworkCard({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation('job-detail');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [filterIds, setFilterIds] = useState(job.filters.map(({ id }) => id));
  const { sendAction, isBusy, errorMessage } = useStageAction(job, reworkJob);
  const blockedReason = useBlockedReason(job);

  function sendRework(reason: string) {
    if (filterIds.length > 0) void sendAction({ reason, filter_ids: filterIds }, t('rework.done'));
  }

  return (
    <Card>
      <ListRow
        icon="rework"
        title={t('rework.action')}
        subtitle={blockedReason ?? t('rework.subtitle')}
        onPress={blockedReason === undefined ? () => setIsSheetOpen(true) : undefined}
      />
      <ReasonSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('rework.action')}
        description={t('rework.description')}
        fieldLabel={t('reason')}
        submitLabel={t('rework.submit')}
        isBusy={isBusy}
        error={errorMessage}
        onSubmit={sendRework}
      >
        <FilterCheckboxes filters={job.filters} selectedIds={filterIds} onChange={setFilterIds} />
      </ReasonSheet>
    </Card>
  );
}
