import type { ReactElement } from 'react';

import { spacing } from '@/theme';

import { ListRow } from './list-row';
import { Touchable } from './touchable';

type ChoiceProps = { label: string; description?: string; isChecked: boolean };

function ChoiceRow({
  role,
  label,
  description,
  isChecked,
  onPress,
}: ChoiceProps & { role: 'checkbox' | 'radio'; onPress: () => void }): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={{ paddingVertical: spacing.xs, marginVertical: -spacing.xs }}
    >
      <ListRow
        title={label}
        subtitle={description}
        icon={isChecked ? `${role}Checked` : `${role}Unchecked`}
        iconColor={isChecked ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}

export function CheckboxRow({
  onChange,
  ...choice
}: ChoiceProps & { onChange: (isChecked: boolean) => void }): ReactElement {
  return <ChoiceRow role="checkbox" {...choice} onPress={() => onChange(!choice.isChecked)} />;
}

export function RadioRow({
  onSelect,
  ...choice
}: ChoiceProps & { onSelect: () => void }): ReactElement {
  return <ChoiceRow role="radio" {...choice} onPress={onSelect} />;
}
