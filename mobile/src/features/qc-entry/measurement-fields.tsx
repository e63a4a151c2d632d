import { parseMeasurement, type JobFilter } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Column, FormTextField, Row, Text, TextField, useIsLargeText } from '@/components/ui';
import { formatNumber } from '@/lib/format';
import { spacing } from '@/theme';

import { getInitialReading, getUnit, type Measurement, type QcForm } from './qc-form';
import { useIsNotCleaned } from './use-is-not-cleaned';

const GRAMS_PER_KILOGRAM = 1000;

interface MeasurementFieldsProps {
  form: QcForm;
  filter: JobFilter;
  measurement: Measurement;
  /** The field that the after field's return key focuses. */
  nextField?: Measurement['beforeField'];
  /** Shown above the inputs. */
  children?: ReactNode;
}

/** Return the decrease in percent for back-pressure and in grams for weight, or null if unknown. */
function getDecrease(name: Measurement['name'], beforeInput: string, afterInput: string) {
  const before = parseMeasurement(beforeInput);
  const after = parseMeasurement(afterInput);
  if (!before.ok || !after.ok) return null;
  const difference = Number(before.value) - Number(after.value);
  return name === 'weight'
    ? difference * GRAMS_PER_KILOGRAM
    : (difference / Number(before.value)) * 100;
}

export function MeasurementFields({
  form,
  filter,
  measurement,
  nextField,
  children,
}: MeasurementFieldsProps): ReactNode {
  const { t } = useTranslation('qc-entry');
  const { name, beforeField, afterField } = measurement;
  const [before, after, pressureUnit] = useWatch({
    control: form.control,
    name: [beforeField, afterField, 'pressureUnit'],
  });
  const isNotCleaned = useIsNotCleaned(form);
  const isLargeText = useIsLargeText();
  const unit = getUnit(measurement, pressureUnit);
  const initialReading = getInitialReading(filter, measurement, unit);
  const decrease = isNotCleaned ? null : getDecrease(name, initialReading ?? before, after);
  const fieldProps = {
    suffix: t(`unit.${unit}`),
    keyboardType: 'decimal-pad',
    autoComplete: 'off',
    style: isLargeText ? styles.stackedField : styles.field,
  } as const;
  const afterProps = { ...fieldProps, label: t('after'), 'aria-label': t(`${name}.after`) };

  return (
    <Column gap="sm">
      <Row justify="space-between" wrap style={styles.header}>
        <Text variant="heading" role="heading">
          {t(`${name}.title`)}
        </Text>
        {decrease !== null && (
          <Chip
            tone={decrease > 0 ? 'success' : 'warning'}
            label={t(decrease < 0 ? `${name}.increase` : `${name}.decrease`, {
              amount: formatNumber(Math.abs(decrease)),
            })}
          />
        )}
      </Row>
      {children}
      <Row wrap={isLargeText} style={styles.fields}>
        <FormTextField
          {...fieldProps}
          form={form}
          name={beforeField}
          nextField={isNotCleaned ? nextField : afterField}
          label={t('before')}
          aria-label={t(`${name}.before`)}
          editable={filter.is_editable}
        />
        {isNotCleaned ? (
          <TextField {...afterProps} value={before} editable={false} />
        ) : (
          <FormTextField
            {...afterProps}
            form={form}
            name={afterField}
            nextField={nextField}
            // iOS gives a decimal pad a button only for an explicit return key type.
            returnKeyType={nextField ? 'next' : 'done'}
            editable={filter.is_editable}
          />
        )}
      </Row>
      {initialReading !== null && !isNotCleaned && (
        <Text variant="caption" color="textSecondary">
          {t('initialReading', { value: initialReading, unit: fieldProps.suffix })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // As high as the chip, so that its appearance does not move the inputs.
  header: { minHeight: 28 },
  fields: { alignItems: 'flex-start', rowGap: spacing.sm },
  field: { flex: 1 },
  stackedField: { width: '100%' },
});
