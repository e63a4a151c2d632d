import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ui';

interface DiscardChangesDialogProps {
  hasChanges: boolean;
  /** Called before the screen is left without its changes. */
  onDiscard?: () => void;
}

/** While `hasChanges` is true, ask before the screen is left by button, swipe or Android's Back. */
export function DiscardChangesDialog({
  hasChanges,
  onDiscard,
}: DiscardChangesDialogProps): ReactElement {
  const { t } = useTranslation('common', { keyPrefix: 'discard' });
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));

  function leaveScreen(): void {
    setPendingAction(null);
    onDiscard?.();
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  return (
    <ConfirmDialog
      isOpen={pendingAction !== null}
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      cancelLabel={t('cancel')}
      isDestructive
      onConfirm={leaveScreen}
      onCancel={() => setPendingAction(null)}
    />
  );
}
