import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { colors, MAX_FONT_SCALE, spacing } from '@/theme';

import { Field, getInputFrameStyle, getInputTextStyle } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import type { IconName } from './icon-symbols';
import { Row } from './layout';
import { Text } from './text';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  error?: string;
  /** Marks the input as invalid when the message stands under another field. */
  isInvalid?: boolean;
  hint?: string;
  /** A unit, shown inside the frame. */
  suffix?: string;
  icon?: IconName;
  /** A control beside the frame. */
  accessory?: ReactNode;
  isPassword?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  error,
  isInvalid = false,
  hint,
  suffix,
  icon,
  accessory,
  isPassword = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const frameStyle = getInputFrameStyle({
    isFocused,
    hasError: isInvalid || Boolean(error),
    isDisabled: inputProps.editable === false,
  });

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Row>
        <View style={[frameStyle, styles.frame]}>
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? hint ?? suffix}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            secureTextEntry={isPassword && !isRevealed}
            {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              getInputTextStyle(inputProps.value, inputProps.placeholder),
              inputProps.multiline && styles.multiline,
            ]}
            {...inputProps}
          />
          {suffix !== undefined && (
            <Text variant="caption" color="textSecondary">
              {suffix}
            </Text>
          )}
          {icon && <Icon name={icon} size={20} color="textSecondary" />}
          {isPassword && (
            <View style={styles.revealButton}>
              <IconButton
                variant="plain"
                color="textSecondary"
                icon={isRevealed ? 'hide' : 'show'}
                label={t(isRevealed ? 'field.hidePassword' : 'field.showPassword')}
                onPress={() => setIsRevealed(!isRevealed)}
              />
            </View>
          )}
        </View>
        {accessory}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  multiline: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
  revealButton: { marginRight: -spacing.md },
});
