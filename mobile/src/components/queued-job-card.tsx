import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useIsOnline } from '@/hooks/use-is-online';
import { getErrorCodeMessage } from '@/localization';
import { useSubmissionStores } from '@/stores/submission-queue-context';
import type { QueueItem } from '@/stores/submission-queue/queue-item';
import { spacing } from '@/theme';

import { QueuedPhotoTiles } from './queued-photo-tiles';
import { Button, Card, Chip, Notice, Row, showToast, Text } from './ui';

const STATUS_TONES = { queued: 'neutral', sending: 'info', refused: 'danger' } as const;

interface QueuedJobCardProps {
  item: QueueItem<'job'>;
  canEdit: boolean;
}

export function QueuedJobCard({ item, canEdit }: QueuedJobCardProps): ReactElement {
  const { t } = useTranslation(['new-job', 'common']);
  const router = useRouter();
  const isOnline = useIsOnline();
  const { queue, returnToDraft } = useSubmissionStores();
  const isSending = useStore(queue.activity, (state) => state.sendingItemId === item.id);
  const hasFailed = useStore(queue.activity, (state) => state.failedItemId === item.id);
  const registration = item.payload.vehicle_registration;
  const sentCount = item.photos.filter((photo) => photo.status === 'sent').length;
  const refusalCode = item.refusal?.[0]?.code;
  const status = refusalCode ? 'refused' : isSending ? 'sending' : 'queued';
  const canRetry = isOnline && (hasFailed || status === 'refused');

  const editJob = useMutation({
    mutationFn: () => returnToDraft(item.id),
    onSuccess: (isWithdrawn) => {
      if (isWithdrawn) router.push({ pathname: '/jobs/new', params: { draftId: item.id } });
      else showToast(t('queue.alreadyArrived'));
    },
    onError: () => showToast(t('queue.cannotConfirm'), 'error'),
  });

  function getStateText(): string {
    if (!isOnline) {
      const isPartlySent = sentCount > 0 && sentCount < item.photos.length;
      return t(isPartlySent ? 'queue.state.offlineWithPhotosLeft' : 'queue.state.offline');
    }
    if (isSending) return t('queue.state.sending');
    return t(hasFailed ? 'queue.state.failed' : 'queue.state.waiting');
  }

  return (
    <Card
      variant="dashed"
      title={registration}
      accessory={<Chip label={t(`queue.status.${status}`)} tone={STATUS_TONES[status]} />}
    >
      <QueuedPhotoTiles item={item} canRetry={canRetry} />
      {refusalCode ? (
        <Notice
          tone="danger"
          title={t('queue.refusedTitle')}
          message={getErrorCodeMessage(refusalCode)}
        />
      ) : (
        <Text variant="caption" color="textSecondary" aria-live="polite">
          {sentCount > 0 && `${t('queue.photoCount', { sentCount, count: item.photos.length })} `}
          {getStateText()}
        </Text>
      )}
      <Row gap="xxl" wrap style={styles.actions}>
        {canEdit && (
          <Button
            variant="text"
            icon="edit"
            label={t('common:actions.edit')}
            accessibilityLabel={t('queue.editJob', { registration })}
            isBusy={editJob.isPending}
            onPress={editJob.mutate}
          />
        )}
        {canRetry && (
          <Button
            variant="text"
            icon="refresh"
            label={t('queue.retry')}
            accessibilityLabel={t('queue.retryJob', { registration })}
            onPress={() => queue.retryItem(item.id)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets reach into the card's gap and padding.
  actions: { marginVertical: -spacing.md },
});
