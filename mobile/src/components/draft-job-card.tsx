import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSubmissionStores } from '@/stores/submission-queue-context';

import { Card, Chip, ListRow } from './ui';

interface DraftJobCardProps {
  draftId: string;
  canEdit: boolean;
}

export function DraftJobCard({ draftId, canEdit }: DraftJobCardProps): ReactElement {
  const { t } = useTranslation('new-job');
  const router = useRouter();
  // Only these fields: the card stays mounted under New Job, which saves on every keystroke.
  const { registration, editedJobId } = useStore(
    useSubmissionStores().drafts.state,
    useShallow(({ value }) => {
      const draft = value.find(({ localId }) => localId === draftId);
      return { registration: draft?.payload.vehicleRegistration, editedJobId: draft?.edit?.jobId };
    }),
  );
  const actionText = t(editedJobId ? 'draft.continueEdit' : 'draft.continue');

  function openDraft(): void {
    if (editedJobId) router.push(`/jobs/${editedJobId}/edit`);
    else router.push({ pathname: '/jobs/new', params: { draftId } });
  }

  return (
    <Card variant="dashed">
      <ListRow
        icon="edit"
        title={registration?.trim() || t('draft.untitled')}
        subtitle={canEdit ? actionText : t('draft.needsApproval')}
        trailing={<Chip label={t('draft.status')} />}
        onPress={canEdit ? openDraft : undefined}
      />
    </Card>
  );
}
