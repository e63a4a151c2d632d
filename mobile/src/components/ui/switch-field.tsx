import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { colors } from '@/theme';

import { ListRow } from './list-row';

type SwitchFieldProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function SwitchField({
  label,
  description,
  value,
  onChange,
  isDisabled,
}: SwitchFieldProps): ReactElement {
  return (
    <ListRow
      title={label}
      subtitle={description}
      trailing={
        <Switch
          // Unlike View, the native Switch does not read aria-label.
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          thumbColor={colors.surface}
        />
      }
    />
  );
}
