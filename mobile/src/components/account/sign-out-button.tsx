import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog } from '@/components/ui';
import { useSession } from '@/stores/session-context';
import { useUnsentWorkCount } from '@/stores/submission-queue-context';

export function SignOutButton({ variant }: { variant: 'text' | 'secondary' }): ReactElement {
  const { t } = useTranslation('auth');
  const signOut = useSession((state) => state.signOut);
  const unsentWorkCount = useUnsentWorkCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsentWork = unsentWorkCount > 0;

  return (
    <>
      <Button label={t('signOut.action')} variant={variant} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={
          hasUnsentWork ? t('signOut.unsentTitle', { count: unsentWorkCount }) : t('signOut.title')
        }
        message={t(hasUnsentWork ? 'signOut.unsentMessage' : 'signOut.message')}
        confirmLabel={t(hasUnsentWork ? 'signOut.confirmUnsent' : 'signOut.confirm')}
        isDestructive={hasUnsentWork}
        onConfirm={() => signOut()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
