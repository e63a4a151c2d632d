import { use, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { colors, componentStyles, spacing } from '@/theme';

import { Field, getInputFrameStyle } from './field';
import { Icon } from './icon';
import { ScrollIntoViewContext } from './scroll-into-view';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

type SelectOption<Value extends string> = {
  value: Value;
  label: string;
  description?: string;
};

export type SelectFieldProps<Value extends string> = {
  label: string;
  value: string | null | undefined;
  options: readonly SelectOption<Value>[];
  onChange: (value: Value) => void;
  placeholder?: string;
  error?: string;
  isDisabled?: boolean;
  /** `focus` scrolls the field into view. */
  ref?: Ref<{ focus: () => void }>;
};

export function SelectField<Value extends string>({
  label,
  value,
  options,
  onChange,
  placeholder,
  error,
  isDisabled = false,
  ref,
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const scrollIntoView = use(ScrollIntoViewContext);
  const triggerRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');
  const selectedOption = options.find((option) => option.value === value);
  const displayText = selectedOption?.label ?? placeholder ?? t('field.choose');
  const isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;
  const matchingOptions = options.filter(({ label: optionLabel, description = '' }) =>
    `${optionLabel} ${description}`.toLowerCase().includes(search.trim().toLowerCase()),
  );

  useImperativeHandle(ref, () => ({
    focus() {
      Keyboard.dismiss();
      if (triggerRef.current) {
        scrollIntoView?.(triggerRef.current);
      }
    },
  }));

  function openSheet() {
    setSearch('');
    setIsOpen(true);
  }

  function selectOption(option: SelectOption<Value>) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <Field label={label} error={error}>
      <Touchable
        ref={triggerRef}
        role="combobox"
        aria-label={label}
        aria-valuetext={displayText}
        aria-expanded={isOpen}
        disabled={isDisabled}
        onPress={openSheet}
        style={getInputFrameStyle({ hasError: Boolean(error), isDisabled })}
      >
        <Text color={selectedOption ? 'text' : 'textSecondary'} style={styles.text}>
          {displayText}
        </Text>
        <Icon name="chevronDown" size={20} />
      </Touchable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        isFullHeight={isSearchable}
        header={
          isSearchable && (
            <SearchField value={search} onChangeText={setSearch} placeholder={t('field.search')} />
          )
        }
      >
        <View role="radiogroup" aria-label={label}>
          {matchingOptions.map((option) => (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={option === selectedOption}
              onPress={() => selectOption(option)}
              style={[styles.option, option === selectedOption && styles.selectedOption]}
            >
              <View style={styles.text}>
                <Text>{option.label}</Text>
                {option.description !== undefined && (
                  <Text variant="caption" color="textSecondary">
                    {option.description}
                  </Text>
                )}
              </View>
              {option === selectedOption && <Icon name="check" size={20} />}
            </Touchable>
          ))}
        </View>
        {matchingOptions.length === 0 && (
          <Text color="textSecondary" align="center">
            {t('field.noMatch', { search: search.trim() })}
          </Text>
        )}
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.sm },
  option: { ...componentStyles.control, paddingHorizontal: spacing.md },
  selectedOption: { backgroundColor: colors.accentSoft },
});
