import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListControls } from '@/components/list-controls';
import { EmptyState, Screen } from '@/components/ui';
import { useJobCounts } from '@/hooks/job-queries';
import { useCurrentUser } from '@/hooks/use-current-user';

import { getStaffCardText } from './card-text';
import { JobList } from './job-list';
import { useJobListState } from './use-job-list-state';

export function QueueScreen(): ReactElement {
  const { t } = useTranslation('job-list');
  const { centre } = useCurrentUser();
  const state = useJobListState('incoming');
  const counts = useJobCounts().data;

  return (
    <Screen
      title={t('queue.title')}
      subtitle={centre?.name}
      hasLargeTitle
      isTab
      isScrollable={false}
    >
      <ListControls
        selection={state}
        searchPlaceholder={t('queue.search')}
        tabs={[
          { value: 'incoming', label: t('tabs.incoming'), count: counts?.incoming },
          { value: 'in_progress', label: t('tabs.in_progress'), count: counts?.in_progress },
          { value: 'done', label: t('tabs.done') },
        ]}
      />
      <JobList
        state={state}
        getCardText={(job) => getStaffCardText(job, t)}
        emptyState={
          <EmptyState
            icon="inbox"
            title={t(`empty.${state.tab}.title`)}
            message={t(`empty.${state.tab}.message`)}
          />
        }
      />
    </Screen>
  );
}
