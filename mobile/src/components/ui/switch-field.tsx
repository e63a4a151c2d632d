import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { colors } from '@/theme';

import { ListRow } from './list-row';

// React Native uses `thumbColor` in both positions; react-native-web has a second prop for "on".
const THUMB_COLORS = { thumbColor: colors.surface, activeThumbColor: colors.surface };
const TRACK_COLORS = { false: colors.inputBorder, true: colors.primary };
const DISABLED_TRACK_COLORS = { false: colors.disabled, true: colors.controlBorder };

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
      control={
        <Switch
          // Unlike View, the native Switch does not read aria-label.
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={isDisabled ? DISABLED_TRACK_COLORS : TRACK_COLORS}
          {...THUMB_COLORS}
        />
      }
    />
  );
}
