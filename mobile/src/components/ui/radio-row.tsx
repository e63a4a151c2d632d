import type { ReactElement } from 'react';

import { spacing } from '@/theme';

import { ListRow } from './list-row';
import { Touchable } from './touchable';

type RadioRowProps = {
  label: string;
  description?: string;
  isChecked: boolean;
  onSelect: () => void;
};

export function RadioRow({ label, description, isChecked, onSelect }: RadioRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      onPress={() => onSelect()}
      style={{ paddingVertical: spacing.xs, marginVertical: -spacing.xs }}
    >
      <ListRow
        title={label}
        subtitle={description}
        icon={isChecked ? 'radioChecked' : 'radioUnchecked'}
        iconColor={isChecked ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}
