import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';

interface ActivationDialogProps {
  record: { name: string; is_active: boolean };
  deactivationEffect: string;
  reactivationEffect: string;
  setActive: (isActive: boolean) => Promise<unknown>;
  onClose: () => void;
}

/** Confirms deactivating an active record, or reactivating an inactive one. */
export function ActivationDialog(props: ActivationDialogProps): ReactNode {
  const { record, deactivationEffect, reactivationEffect, setActive, onClose } = props;
  const verb = record.is_active ? 'Deactivate' : 'Reactivate';

  return (
    <ConfirmDialog
      title={`${verb} ${record.name}?`}
      confirmLabel={verb}
      successMessage={`${record.name} ${record.is_active ? 'deactivated' : 'reactivated'}`}
      isDestructive={record.is_active}
      send={() => setActive(!record.is_active)}
      onClose={onClose}
    >
      {record.is_active ? deactivationEffect : reactivationEffect}
    </ConfirmDialog>
  );
}
