import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, componentStyles, spacing, tones, type Tone } from '@/theme';

import { FieldError } from './field';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-font-scale';

type ChoiceButtonsProps<Value extends string> = {
  /** The group's accessible label. It is not shown. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName; tone?: Tone }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  error?: string;
  isDisabled?: boolean;
};

export function ChoiceButtons<Value extends string>({
  label,
  options,
  value,
  onChange,
  error,
  isDisabled = false,
}: ChoiceButtonsProps<Value>): ReactElement {
  const flexBasis = useIsLargeText() ? '100%' : '45%';

  return (
    <Column gap="sm">
      <Row role="radiogroup" aria-label={label} wrap style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const { foreground, background } = tones[option.tone ?? 'success'];
          const color = isSelected ? foreground : 'text';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => onChange(option.value)}
              style={[
                styles.choice,
                { flexBasis },
                isSelected && {
                  borderWidth: 2,
                  borderColor: colors[foreground],
                  backgroundColor: colors[background],
                },
              ]}
            >
              {option.icon && <Icon name={option.icon} size={20} color={color} />}
              <Text variant="button" color={color} align="center">
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  group: { rowGap: spacing.sm },
  choice: {
    ...componentStyles.control,
    ...componentStyles.outlined,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
