import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListControls } from '@/components/list-controls';
import { QueuedJobCards } from '@/components/queued-job-cards';
import { EmptyState, FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui';
import { useJobCounts } from '@/hooks/job-queries';
import { useHasJobs } from '@/hooks/use-has-jobs';
import { useQueuedJobs, useUnsentJobCount } from '@/stores/submission-queue-context';

import { getOemCardText } from './card-text';
import { JobList } from './job-list';
import { useJobListState } from './use-job-list-state';

/** An OEM user's jobs. Without `onNewJob` the list offers no New Job button. */
export function OrganisationJobs({ onNewJob }: { onNewJob?: () => void }): ReactElement {
  const { t } = useTranslation('job-list');
  const state = useJobListState('active');
  const counts = useJobCounts().data;
  const unsentJobCount = useUnsentJobCount();
  const queuedJobCount = useQueuedJobs().length;

  const isEmpty = state.search === '' && state.query.data?.length === 0;
  const hasQueuedCards = unsentJobCount > 0 && state.search === '' && state.tab !== 'closed';
  const hasJobs = useHasJobs({ isEnabled: isEmpty });
  const isFirstUse = isEmpty && hasJobs.data === false && unsentJobCount === 0;
  const emptyKey = isFirstUse ? 'all' : state.tab;
  const newJobAction =
    onNewJob && ({ label: t('jobs.newJob'), icon: 'add', onPress: onNewJob } as const);

  return (
    <>
      <ListControls
        selection={state}
        searchPlaceholder={isFirstUse ? undefined : t('jobs.search')}
        tabs={[
          {
            value: 'active',
            label: t('tabs.active'),
            count: (counts?.active ?? 0) + queuedJobCount,
          },
          { value: 'closed', label: t('tabs.closed') },
          { value: 'all', label: t('tabs.all') },
        ]}
      />
      <JobList
        state={state}
        getCardText={(job) => getOemCardText(job, t)}
        header={hasQueuedCards && <QueuedJobCards />}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        emptyState={
          hasQueuedCards || hasJobs.isPending ? null : (
            <EmptyState
              icon="truck"
              title={t(`empty.${emptyKey}.title`)}
              message={t(`empty.${emptyKey}.message`)}
              action={isFirstUse ? newJobAction : undefined}
            />
          )
        }
      />
      {newJobAction && !isFirstUse && <FloatingButton {...newJobAction} />}
    </>
  );
}
