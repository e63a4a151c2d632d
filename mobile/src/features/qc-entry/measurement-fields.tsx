import { parseMeasurement } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Column, FormTextField, Row, Text, TextField } from '@/components/ui';
import { formatNumber } from '@/lib/format';

import { getUnit, type Measurement, type QcForm } from './qc-form';

const GRAMS_PER_KILOGRAM = 1000;

interface MeasurementFieldsProps {
  form: QcForm;
  measurement: Measurement;
  /** The field that the after field's return key focuses. */
  nextField?: Measurement['beforeField'];
  isReadOnly: boolean;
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
  measurement,
  nextField,
  isReadOnly,
  children,
}: MeasurementFieldsProps): ReactNode {
  const { t } = useTranslation('qc-entry');
  const { name, beforeField, afterField } = measurement;
  const [before, after, qcPass, isNotCleaned, pressureUnit] = useWatch({
    control: form.control,
    name: [beforeField, afterField, 'qc_pass', 'is_not_cleaned', 'pressureUnit'],
  });
  const isAfterCopied = qcPass === false && isNotCleaned;
  const decrease = isAfterCopied ? null : getDecrease(name, before, after);
  const fieldProps = {
    suffix: t(`unit.${getUnit(measurement, pressureUnit)}`),
    keyboardType: 'decimal-pad',
    autoComplete: 'off',
    style: styles.field,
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
      <Row style={styles.fields}>
        <FormTextField
          {...fieldProps}
          form={form}
          name={beforeField}
          nextField={isAfterCopied ? nextField : afterField}
          label={t('before')}
          aria-label={t(`${name}.before`)}
          editable={!isReadOnly}
        />
        {isAfterCopied ? (
          <TextField {...afterProps} value={before} editable={false} />
        ) : (
          <FormTextField
            {...afterProps}
            form={form}
            name={afterField}
            nextField={nextField}
            // iOS gives a decimal pad a button only for an explicit return key type.
            returnKeyType={nextField ? 'next' : 'done'}
            editable={!isReadOnly}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // As high as the chip, so that its appearance does not move the inputs.
  header: { minHeight: 28 },
  fields: { alignItems: 'flex-start' },
  field: { flex: 1 },
});
