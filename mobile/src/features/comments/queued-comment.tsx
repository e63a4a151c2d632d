import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { QueuedPhotoTiles } from '@/components/queued-photo-tiles';
import { Button, ConfirmDialog, Row, showToast, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { getErrorCodeMessage } from '@/localization';
import { useSubmissionStores } from '@/stores/submission-queue-context';
import type { QueueItem } from '@/stores/submission-queue/queue-item';
import { spacing } from '@/theme';

import { CommentBubble } from './comment-bubble';

interface QueuedCommentProps {
  item: QueueItem<'comment'>;
  isJobUnavailable: boolean;
}

export function QueuedComment({ item, isJobUnavailable }: QueuedCommentProps): ReactNode {
  const { t } = useTranslation(['comments', 'common']);
  const isOnline = useIsOnline();
  const { queue, discardComment } = useSubmissionStores();
  // The queue sends in order, so the failure of an earlier item holds this one up too.
  const hasQueueFailed = useStore(queue.activity, (state) => state.failedItemId !== null);
  const [isConfirming, setIsConfirming] = useState(false);
  const refusalCode = item.refusal?.[0]?.code;
  const hasFailed = hasQueueFailed || refusalCode !== undefined;
  const canRetry = isOnline && hasFailed && !isJobUnavailable;

  const discard = useMutation({
    mutationFn: () => discardComment(item.id),
    onSuccess: (isDiscarded) => {
      if (!isDiscarded) showToast(t('discard.alreadyArrived'));
    },
  });

  function getStateText() {
    if (refusalCode) return t('state.refused', { reason: getErrorCodeMessage(refusalCode) });
    if (!isOnline) return t('state.offline');
    return t(hasQueueFailed ? 'state.failed' : 'state.sending');
  }

  return (
    <CommentBubble
      variant="queued"
      header={item.photos.length > 0 && <QueuedPhotoTiles item={item} canRetry={canRetry} />}
      text={item.payload.text}
    >
      <Text variant="caption" color={refusalCode ? 'danger' : 'textSecondary'} aria-live="polite">
        {getStateText()}
      </Text>
      {(hasFailed || !isOnline) && (
        <Row gap="xxl" wrap style={styles.actions}>
          {canRetry && (
            <Button
              variant="text"
              icon="refresh"
              label={t('common:actions.retry')}
              onPress={() => queue.retryItem(item.id)}
            />
          )}
          <Button
            variant="dangerText"
            icon="delete"
            label={t('discard.action')}
            onPress={() => setIsConfirming(true)}
          />
        </Row>
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        isDestructive
        isBusy={discard.isPending}
        error={discard.isError ? t('discard.cannotConfirm') : undefined}
        onConfirm={discard.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </CommentBubble>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets reach into the bubble's gap and padding.
  actions: { marginVertical: -spacing.sm },
});
