import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { showSuccessToast } from '@/components/ui/toast';

interface ActivationDialogProps {
  record: { name: string; is_active: boolean };
  deactivationEffect: ReactNode;
  reactivationEffect: string;
  isSubmitDisabled?: boolean;
  setActive: (isActive: boolean) => Promise<unknown>;
  onClose: () => void;
}

/** Confirms deactivating an active record, or reactivating an inactive one. */
export function ActivationDialog(props: ActivationDialogProps): ReactNode {
  const { record, deactivationEffect, reactivationEffect, setActive, ...dialogProps } = props;
  const verb = record.is_active ? 'Deactivate' : 'Reactivate';

  return (
    <ConfirmDialog
      {...dialogProps}
      title={`${verb} ${record.name}?`}
      confirmLabel={verb}
      isDestructive={record.is_active}
      send={() => setActive(!record.is_active)}
      onSuccess={() => {
        showSuccessToast(`${record.name} ${record.is_active ? 'deactivated' : 'reactivated'}`);
        dialogProps.onClose();
      }}
    >
      {record.is_active ? deactivationEffect : reactivationEffect}
    </ConfirmDialog>
  );
}
