import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSubmissionStores } from '@/stores/submission-queue-context';

import { Card, Chip, ListRow } from './ui';

export function DraftJobCard({ draftId }: { draftId: string }): ReactElement {
  const { t } = useTranslation('new-job');
  const router = useRouter();
  // Only this field: the card stays mounted under New Job, which saves on every keystroke.
  const registration = useStore(
    useSubmissionStores().drafts.state,
    ({ value }) => value.find((draft) => draft.localId === draftId)?.payload.vehicleRegistration,
  );

  return (
    <Card variant="dashed">
      <ListRow
        icon="edit"
        title={registration?.trim() || t('draft.untitled')}
        subtitle={t('draft.continue')}
        trailing={<Chip label={t('draft.status')} />}
        onPress={() => router.push({ pathname: '/jobs/new', params: { draftId } })}
      />
    </Card>
  );
}
