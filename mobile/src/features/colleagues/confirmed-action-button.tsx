import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, showToast } from '@/components/ui';
import { getErrorMessage } from '@/localization';

import { useOrganisationWrite } from './colleague-queries';
import type { OrganisationWrite } from './colleague-queries';

interface ConfirmedActionButtonProps {
  action: 'transfer' | 'remove' | 'withdraw';
  /** The colleague's name, or the invited address. */
  name: string;
  sendWrite: OrganisationWrite;
}

export function ConfirmedActionButton({
  action,
  name,
  sendWrite,
}: ConfirmedActionButtonProps): ReactElement {
  const { t } = useTranslation('colleagues');
  const [isConfirming, setIsConfirming] = useState(false);
  const write = useOrganisationWrite(async (client, organisationId) => {
    await sendWrite(client, organisationId);
    setIsConfirming(false);
    showToast(t(`${action}.done`, { name }));
  });
  const isDestructive = action !== 'transfer';

  function openDialog(): void {
    write.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        label={t(`${action}.action`)}
        accessibilityLabel={t(`${action}.label`, { name })}
        variant={isDestructive ? 'dangerText' : 'text'}
        onPress={openDialog}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t(`${action}.title`, { name })}
        message={t(`${action}.message`, { name })}
        confirmLabel={t(`${action}.confirm`)}
        isDestructive={isDestructive}
        isBusy={write.isPending}
        error={write.isError ? getErrorMessage(write.error) : undefined}
        onConfirm={write.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
