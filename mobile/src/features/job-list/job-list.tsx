import { FlashList } from '@shopify/flash-list';
import type { JobSummary } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { JobCard, type JobCardText } from '@/components/job-card';
import { PendingWriteCards } from '@/components/pending-write-cards';
import {
  EmptyState,
  FailedState,
  Notice,
  SkeletonCards,
  Text,
  useRefreshControl,
} from '@/components/ui';
import { formatTimestamp } from '@/lib/format';
import { getErrorMessage } from '@/localization';
import { componentStyles, spacing } from '@/theme';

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

export function JobList({
  state,
  getCardText,
  emptyState,
  header,
  bottomPadding,
}: JobListProps): ReactElement {
  const { t } = useTranslation(['job-list', 'common']);
  const router = useRouter();
  const refreshControl = useRefreshControl(state.refreshLists);
  const { query, search, jobs, isOnline } = state;

  function renderPlaceholder() {
    if (!jobs && !isOnline) {
      return (
        <EmptyState
          icon="offline"
          title={t('offline.notSavedTitle')}
          message={t('offline.notSaved')}
        />
      );
    }
    if (!jobs && query.isLoadingError) {
      return (
        <FailedState title={t('loadFailed')} error={query.error} onRetry={state.refreshLists} />
      );
    }
    if (!jobs) {
      return <SkeletonCards />;
    }
    if (search !== '') {
      return (
        <EmptyState
          icon="search"
          title={t('noMatch.title')}
          message={t(isOnline ? 'noMatch.message' : 'offline.noMatch', { search })}
          action={{
            label: t('noMatch.action'),
            variant: 'secondary',
            onPress: () => state.setSearchText(''),
          }}
        />
      );
    }
    return emptyState;
  }

  function renderFailure(title: string, onRetry: () => void) {
    return (
      <View style={styles.row}>
        <Notice
          tone="warning"
          title={title}
          message={getErrorMessage(query.error)}
          action={{ label: t('common:actions.retry'), isBusy: query.isFetching, onPress: onRetry }}
        />
      </View>
    );
  }

  function renderCaption(text: string) {
    return (
      <Text variant="caption" color="textSecondary" align="center" style={styles.row}>
        {text}
      </Text>
    );
  }

  function renderFreshness() {
    if (isOnline) {
      return query.isRefetchError && renderFailure(t('refreshFailed'), state.refreshLists);
    }
    if (!jobs?.length) return null;
    if (search !== '') return renderCaption(t('offline.search'));
    const time = formatTimestamp(new Date(query.dataUpdatedAt).toISOString());
    return renderCaption(t('offline.savedAt', { time }));
  }

  function renderFooter() {
    if (!isOnline) {
      return search === '' && query.hasNextPage ? renderCaption(t('offline.nextPage')) : null;
    }
    if (query.isFetchNextPageError) {
      return renderFailure(t('nextPageFailed'), query.fetchNextPage);
    }
    return query.hasNextPage ? <SkeletonCards count={1} /> : null;
  }

  function loadNextPage() {
    if (isOnline && query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlashList
      // Another tab or search starts at its top.
      key={`${state.tab}:${search}`}
      data={jobs}
      keyExtractor={(job) => job.id}
      renderItem={({ item: job }) => (
        <View style={[componentStyles.content, styles.row]}>
          <JobCard job={job} {...getCardText(job)} onPress={() => router.push(`/jobs/${job.id}`)} />
        </View>
      )}
      ListHeaderComponent={
        <>
          {renderFreshness()}
          <PendingWriteCards />
          {header}
        </>
      }
      ListHeaderComponentStyle={componentStyles.content}
      ListEmptyComponent={<View style={componentStyles.content}>{renderPlaceholder()}</View>}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={componentStyles.content}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      // By default the list would keep the old first row in view, and so hide a new job above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomPadding ?? spacing.sm }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
});
