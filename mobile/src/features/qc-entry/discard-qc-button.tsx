import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog } from '@/components/ui';
import { getErrorMessage } from '@/localization';
import { useSubmissionStores } from '@/stores/submission-queue-context';

interface DiscardQcButtonProps {
  filterId: string;
  onDiscarded?: () => void;
}

export function DiscardQcButton({ filterId, onDiscarded }: DiscardQcButtonProps): ReactNode {
  const { t } = useTranslation('qc-entry', { keyPrefix: 'discard' });
  const { discardQc } = useSubmissionStores();
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useMutation({ mutationFn: () => discardQc(filterId), onSuccess: onDiscarded });

  return (
    <>
      <Button
        variant="dangerText"
        icon="delete"
        label={t('action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
        isDestructive
        isBusy={discard.isPending}
        error={discard.error ? getErrorMessage(discard.error) : undefined}
        onConfirm={discard.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
