import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog } from '@/components/ui';
import { useSession } from '@/stores/session-context';
import { useUnsentJobCount } from '@/stores/submission-queue-context';

export function SignOutButton({ variant }: { variant: 'text' | 'secondary' }): ReactElement {
  const { t } = useTranslation('auth');
  const signOut = useSession((state) => state.signOut);
  const unsentJobCount = useUnsentJobCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsentJobs = unsentJobCount > 0;

  return (
    <>
      <Button label={t('signOut.action')} variant={variant} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={
          hasUnsentJobs ? t('signOut.unsentTitle', { count: unsentJobCount }) : t('signOut.title')
        }
        message={t(hasUnsentJobs ? 'signOut.unsentMessage' : 'signOut.message')}
        confirmLabel={t(hasUnsentJobs ? 'signOut.confirmUnsent' : 'signOut.confirm')}
        isDestructive={hasUnsentJobs}
        onConfirm={() => signOut()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
