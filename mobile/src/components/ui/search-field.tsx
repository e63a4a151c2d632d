import { MAX_SEARCH_LENGTH } from '@sootline/api-client';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, componentStyles, MAX_FIXED_FONT_SCALE, sizes, spacing } from '@/theme';

import { getInputTextStyle } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useIsLargeText } from './use-font-scale';

type SearchFieldProps = {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible label. */
  placeholder: string;
  /** Shown in place of the clear button while the field is empty. */
  accessory?: ReactNode;
};

export function SearchField({
  value,
  onChangeText,
  placeholder,
  accessory,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.frame, isFocused && styles.focusedFrame]}>
      {!isLargeText && <Icon name="search" size={20} color="textSecondary" />}
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        style={getInputTextStyle(value, placeholder)}
      />
      {value === '' ? (
        accessory
      ) : (
        <IconButton
          variant="plain"
          icon="close"
          color="textSecondary"
          label={t('field.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...componentStyles.control,
    ...componentStyles.outlined,
    minHeight: sizes.touchTarget + 2,
    paddingLeft: spacing.md + 2,
  },
  focusedFrame: { borderColor: colors.primary },
});
