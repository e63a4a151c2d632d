import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { JobUnavailableState } from '@/components/job-unavailable-state';
import { QueryPlaceholder, RefetchWarning } from '@/components/query-placeholder';
import { EmptyState, Notice, Screen, useGoBack } from '@/components/ui';
import { useComments } from '@/hooks/comment-queries';
import { useJob } from '@/hooks/job-queries';
import { useMarkCommentsRead } from '@/hooks/notification-queries';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNextPageLoader } from '@/hooks/use-next-page-loader';
import { getJobSubtitle } from '@/lib/job-text';
import { useQueuedComments } from '@/stores/submission-queue-context';
import { componentStyles } from '@/theme';

import { CommentComposer } from './comment-composer';
import { CommentList } from './comment-list';
import { CommentSkeleton } from './comment-skeleton';

export function CommentsScreen(): ReactNode {
  const { t } = useTranslation('comments');
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const { data: job, refetch: refetchJob } = useJob(jobId);
  const query = useComments(jobId);
  const loadEarlierComments = useNextPageLoader(query, { getKey: (comment) => comment.id });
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
    if (!query.data) {
      return (
        <QueryPlaceholder
          query={query}
          offlineTitle={t('notCached')}
          failureTitle={t('loadFailed')}
          skeleton={<CommentSkeleton />}
          onRetry={refetchAll}
        />
      );
    }
    return <EmptyState icon="message" title={t('empty.title')} message={t('empty.message')} />;
  }

  function renderNotice() {
    if (isJobUnavailable) return <Notice tone="warning" message={t('jobUnavailable')} />;
    // The list then holds only queued comments.
    if (query.isLoadingError) {
      const action = isOnline ? { label: t('reload'), onPress: refetchAll } : undefined;
      return <Notice tone="warning" message={t('loadFailed')} action={action} />;
    }
    return query.isFetchNextPageError ? (
      <RefetchWarning
        query={query}
        failureTitle={t('earlierFailed')}
        onRetry={query.fetchNextPage}
      />
    ) : (
      <RefetchWarning query={query} failureTitle={t('refreshFailed')} onRetry={refetchAll} />
    );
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
            isJobUnavailable={isJobUnavailable}
            isLoadingEarlier={query.isFetchingNextPage}
            onEarliestReached={loadEarlierComments}
          />
        </>
      )}
    </Screen>
  );
}
