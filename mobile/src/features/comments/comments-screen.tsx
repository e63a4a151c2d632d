import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { JobUnavailableState } from '@/components/job-unavailable-state';
import { EmptyState, FailedState, Notice, Screen, useGoBack } from '@/components/ui';
import { useComments } from '@/hooks/comment-queries';
import { useJob } from '@/hooks/job-queries';
import { useMarkCommentsRead } from '@/hooks/notification-queries';
import { useIsOnline } from '@/hooks/use-is-online';
import { getJobSubtitle } from '@/lib/job-text';
import { getErrorMessage } from '@/localization';
import { useQueuedComments } from '@/stores/submission-queue-context';
import { componentStyles } from '@/theme';

import { CommentComposer } from './comment-composer';
import { CommentList } from './comment-list';
import { CommentSkeleton } from './comment-skeleton';

export function CommentsScreen(): ReactNode {
  const { t } = useTranslation(['comments', 'common']);
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const { data: job, refetch: refetchJob } = useJob(jobId);
  const query = useComments(jobId);
  const isJobUnavailable = job === null;
  const comments = isJobUnavailable ? [] : (query.data ?? []);
  // After a lost response, the server lists a comment that is still queued.
  const queuedComments = useQueuedComments().filter(
    (item) => item.jobId === jobId && !comments.some(({ id }) => id === item.id),
  );
  const isEmpty = comments.length + queuedComments.length === 0;
  useMarkCommentsRead(jobId, { areShown: query.isSuccess && !query.isFetching });

  function refetchAll() {
    void refetchJob();
    void query.refetch();
  }

  function renderPlaceholder() {
    if (isJobUnavailable) return <JobUnavailableState />;
    if (!query.data && !isOnline) {
      return (
        <EmptyState icon="offline" title={t('offline.title')} message={t('offline.message')} />
      );
    }
    if (query.isLoadingError) {
      return <FailedState title={t('loadFailed')} error={query.error} onRetry={refetchAll} />;
    }
    if (query.isPending) return <CommentSkeleton />;
    return <EmptyState icon="message" title={t('empty.title')} message={t('empty.message')} />;
  }

  function renderNotice() {
    if (isJobUnavailable) return <Notice tone="warning" message={t('jobUnavailable')} />;
    // Offline, the banner already says that the comments may be out of date.
    if (!query.isError || !isOnline) return null;
    const { isFetchNextPageError } = query;
    return (
      <Notice
        tone="warning"
        title={t(isFetchNextPageError ? 'earlierFailed' : 'refreshFailed')}
        message={getErrorMessage(query.error)}
        action={{
          label: t('common:actions.retry'),
          isBusy: query.isFetching,
          onPress: isFetchNextPageError ? query.fetchNextPage : refetchAll,
        }}
      />
    );
  }

  function loadEarlierComments() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <Screen
      title={t('title')}
      subtitle={job ? getJobSubtitle(job) : queuedComments[0]?.payload.ticketNumber}
      onBack={goBack}
      isScrollable={isEmpty}
      footer={job && <CommentComposer job={job} />}
    >
      {isEmpty ? (
        renderPlaceholder()
      ) : (
        <>
          <View style={componentStyles.content}>{renderNotice()}</View>
          <CommentList
            jobId={jobId}
            comments={comments}
            queuedComments={queuedComments}
            isLoadingEarlier={query.isFetchingNextPage}
            onEarliestReached={loadEarlierComments}
          />
        </>
      )}
    </Screen>
  );
}
