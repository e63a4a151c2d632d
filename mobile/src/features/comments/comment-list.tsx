import type { Comment } from '@sootline/api-client';
import { isSameDay } from 'date-fns/isSameDay';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Text } from '@/components/ui';
import { formatDate } from '@/lib/format';
import type { QueueItem } from '@/stores/submission-queue/queue-item';
import { colors, componentStyles, radii, spacing } from '@/theme';

import { QueuedComment } from './queued-comment';
import { SentComment } from './sent-comment';

interface CommentListProps {
  jobId: string;
  /** Newest first. */
  comments: Comment[];
  /** In sending order. */
  queuedComments: QueueItem<'comment'>[];
  isJobUnavailable: boolean;
  isLoadingEarlier: boolean;
  onEarliestReached: () => void;
}

/** The list is inverted: its first row and its header stand at the bottom, above the composer. */
export function CommentList({
  jobId,
  comments,
  queuedComments,
  isJobUnavailable,
  isLoadingEarlier,
  onEarliestReached,
}: CommentListProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<Comment>>(null);
  const bottomInset = useSafeAreaInsets().bottom;
  const keyboard = useReanimatedKeyboardAnimation();
  // Screen's footer rises over the content by this much. `height` is negative while open.
  const keyboardPadding = useAnimatedStyle(() => ({
    paddingBottom: Math.max(0, -keyboard.height.get() - keyboard.progress.get() * bottomInset),
  }));

  const lastQueuedId = queuedComments.at(-1)?.id;
  useEffect(() => {
    if (lastQueuedId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastQueuedId]);

  function formatDayHeading(timestamp: string) {
    if (isToday(timestamp)) return t('time.today');
    return isYesterday(timestamp) ? t('time.yesterday') : formatDate(timestamp);
  }

  function renderComment(comment: Comment, previousComment: Comment | undefined) {
    const isFirstOfDay =
      !previousComment || !isSameDay(previousComment.created_at, comment.created_at);
    return (
      <View style={styles.row}>
        {isFirstOfDay && (
          <View style={styles.day}>
            <Text variant="caption" color="textSecondary" role="heading">
              {formatDayHeading(comment.created_at)}
            </Text>
          </View>
        )}
        <SentComment
          jobId={jobId}
          comment={comment}
          hasAuthorLine={isFirstOfDay || previousComment.author_id !== comment.author_id}
        />
      </View>
    );
  }

  return (
    <Animated.View style={[styles.fill, keyboardPadding]}>
      <FlatList
        ref={listRef}
        inverted
        testID="comment-list"
        data={comments}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item, index }) => renderComment(item, comments[index + 1])}
        ListHeaderComponent={
          <Column gap="sm" style={styles.row}>
            {queuedComments.map((item) => (
              <QueuedComment key={item.id} item={item} isJobUnavailable={isJobUnavailable} />
            ))}
          </Column>
        }
        ListFooterComponent={
          isLoadingEarlier ? (
            <ActivityIndicator aria-label={t('state.loading')} color={colors.textSecondary} />
          ) : null
        }
        onEndReached={onEarliestReached}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[componentStyles.content, styles.listContent]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  listContent: { paddingVertical: spacing.sm },
  row: { paddingVertical: spacing.xs },
  day: {
    alignSelf: 'center',
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
