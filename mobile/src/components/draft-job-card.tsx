import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSubmissionStores } from '@/stores/submission-queue-context';

import { Card, Chip, ListRow } from './ui';

interface DraftJobCardProps {
  draftId: string;
  canEdit: boolean;
}

export function DraftJobCard({ draftId, canEdit }: DraftJobCardProps): ReactElement {
  const { t } = useTranslation('new-job');
  const router = useRouter();
  // Only this field: the card stays mounted under New Job, which saves on every keystroke.
  const registration = useStore(
    useSubmissionStores().drafts.state,
    ({ value }) => value.find((draft) => draft.localId === draftId)?.payload.vehicleRegistration,
  );

  function openDraft(): void {
    router.push({ pathname: '/jobs/new', params: { draftId } });
  }

  return (
    <Card variant="dashed">
      <ListRow
        icon="edit"
        title={registration?.trim() || t('draft.untitled')}
        subtitle={t(canEdit ? 'draft.continue' : 'draft.needsApproval')}
        trailing={<Chip label={t('draft.status')} />}
        onPress={canEdit ? openDraft : undefined}
      />
    </Card>
  );
}
