import type { ReactElement } from 'react';

import { spacing } from '@/theme';

import { ListRow } from './list-row';
import { Touchable } from './touchable';

type CheckboxRowProps = {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export function CheckboxRow({
  label,
  description,
  isChecked,
  onChange,
}: CheckboxRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={{ paddingVertical: spacing.xs, marginVertical: -spacing.xs }}
    >
      <ListRow
        title={label}
        subtitle={description}
        icon={isChecked ? 'checkboxChecked' : 'checkboxUnchecked'}
        iconColor={isChecked ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}
