import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Notice } from '@/components/ui';

export function RestoredDraftNotice({ onDiscard }: { onDiscard: () => void }): ReactNode {
  const { t } = useTranslation('job', { keyPrefix: 'draft' });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Notice
        icon="edit"
        message={t('restored')}
        action={{ label: t('discard'), onPress: () => setIsConfirming(true) }}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('discardTitle')}
        message={t('discardMessage')}
        confirmLabel={t('discardConfirm')}
        isDestructive
        onConfirm={onDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
