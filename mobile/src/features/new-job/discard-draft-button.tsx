import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, IconButton, showToast, useGoBack } from '@/components/ui';
import { getErrorMessage } from '@/localization';
import { useSubmissionStores } from '@/stores/submission-queue-context';

export function DiscardDraftButton({ localId }: { localId: string }): ReactElement {
  const { t } = useTranslation('new-job');
  const goBack = useGoBack();
  const { drafts } = useSubmissionStores();
  const [isConfirming, setIsConfirming] = useState(false);
  const discardDraft = useMutation({
    mutationFn: () => drafts.deleteDraft(localId),
    onSuccess: () => {
      showToast(t('draft.discarded'));
      goBack();
    },
  });

  return (
    <>
      <IconButton icon="delete" label={t('draft.discard')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('draft.discardTitle')}
        message={t('draft.discardMessage')}
        confirmLabel={t('draft.confirmDiscard')}
        cancelLabel={t('draft.keep')}
        isDestructive
        isBusy={discardDraft.isPending}
        error={discardDraft.error ? getErrorMessage(discardDraft.error) : undefined}
        onConfirm={discardDraft.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
