import type { JobSummary } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JobCard, type JobCardText } from '@/components/job-card';
import { PagedList } from '@/components/paged-list';
import { PendingWriteCards } from '@/components/pending-write-cards';
import { EmptyState, SkeletonCards } from '@/components/ui';

import type { JobListState } from './use-job-list-state';

type JobListProps = {
  state: JobListState;
  getCardText: (job: JobSummary) => JobCardText;
  /** Shown when the selected tab has no jobs. */
  emptyState: ReactElement | null;
  /** Shown above the first job. */
  header?: ReactNode;
  bottomPadding?: number;
};

function NoMatchState({ state }: { state: JobListState }): ReactElement {
  const { t } = useTranslation('job-list');
  const { search, offlineMatches } = state;

  return (
    <EmptyState
      icon="search"
      title={t('noMatch.title')}
      message={t(offlineMatches ? 'offline.noMatch' : 'noMatch.message', { search })}
      action={{
        label: t('noMatch.action'),
        variant: 'secondary',
        onPress: () => state.setSearchText(''),
      }}
    />
  );
}

export function JobList(props: JobListProps): ReactElement {
  const { state, getCardText, emptyState, header, bottomPadding } = props;
  const { t } = useTranslation('job-list');
  const router = useRouter();

  return (
    <PagedList
      key={state.listKey}
      query={state.query}
      offlineSearch={
        state.offlineMatches && { rows: state.offlineMatches, caption: t('offline.search') }
      }
      getKey={(job) => job.id}
      renderRow={(job) => (
        <JobCard job={job} {...getCardText(job)} onPress={() => router.push(`/jobs/${job.id}`)} />
      )}
      SkeletonRows={SkeletonCards}
      onRefresh={state.refreshLists}
      failureTitles={{
        load: t('loadFailed'),
        refresh: t('refreshFailed'),
        nextPage: t('nextPageFailed'),
      }}
      emptyState={state.search === '' ? emptyState : <NoMatchState state={state} />}
      header={
        <>
          <PendingWriteCards />
          {header}
        </>
      }
      bottomPadding={bottomPadding}
    />
  );
}
