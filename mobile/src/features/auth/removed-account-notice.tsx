import { deleteRemovedAccount } from '@sootline/api-client';
import type { LoginRequest } from '@sootline/api-client';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Notice } from '@/components/ui';
import { getErrorMessage } from '@/localization';
import { eraseAccountData } from '@/services/account-erasure';
import { useServices } from '@/services/services-context';
import { createAccountStorage } from '@/services/storage';
import { useSession } from '@/stores/session-context';

interface RemovedAccountNoticeProps {
  /** The valid credentials of a colleague whom the owner has removed. */
  credentials: LoginRequest;
  onDeleted: () => void;
}

export function RemovedAccountNotice({
  credentials,
  onDeleted,
}: RemovedAccountNoticeProps): ReactElement {
  const { t } = useTranslation(['auth', 'profile']);
  const services = useServices();
  const { anonymousClient, signOut } = useSession((state) => state);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function deleteAccount(): Promise<void> {
    const { id } = await deleteRemovedAccount(anonymousClient, credentials);
    await eraseAccountData(services, id, createAccountStorage(services.storage, id));
    await signOut('deleted');
    onDeleted();
  }

  function confirmDeletion(): void {
    setErrorMessage(undefined);
    setIsDeleting(true);
    deleteAccount().catch((error: unknown) => {
      setErrorMessage(getErrorMessage(error));
      setIsDeleting(false);
    });
  }

  return (
    <>
      <Notice
        tone="warning"
        title={t('removed.title')}
        message={t('removed.description')}
        action={{ label: t('profile:deletion.action'), onPress: () => setIsConfirming(true) }}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('profile:deletion.confirm.title')}
        message={t('profile:deletion.confirm.message')}
        confirmLabel={t('profile:deletion.confirm.action')}
        isDestructive
        isBusy={isDeleting}
        error={errorMessage}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
