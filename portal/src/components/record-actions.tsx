import type { ReactNode } from 'react';

import { RowActions, type RowAction } from '@/components/ui/row-actions';

interface RecordActionsProps {
  record: { name: string; is_active: boolean };
  onEdit: () => void;
  otherActions?: RowAction[];
  onToggleActive: () => void;
}

/** The row actions of a record that is deactivated, never deleted. */
export function RecordActions({
  record,
  onEdit,
  otherActions = [],
  onToggleActive,
}: RecordActionsProps): ReactNode {
  return (
    <RowActions
      subject={record.name}
      actions={[
        { label: 'Edit', icon: 'edit', onClick: onEdit },
        ...otherActions,
        record.is_active
          ? { label: 'Deactivate', icon: 'block', onClick: onToggleActive }
          : { label: 'Reactivate', icon: 'undo', onClick: onToggleActive },
      ]}
    />
  );
}
