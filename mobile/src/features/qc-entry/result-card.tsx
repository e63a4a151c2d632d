import type { FailureReason } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Card, ChoiceButtons, FormSelectField, FormTextField, SwitchField } from '@/components/ui';
import { spacing } from '@/theme';

import type { QcForm } from './qc-form';

const FAILURE_REASONS: FailureReason[] = [
  'cracked',
  'melted',
  'soot_bypass',
  'oil_or_coolant',
  'loose_core',
  'housing_damage',
  'still_restricted',
  'other',
];

interface ResultCardProps {
  form: QcForm;
  isReadOnly: boolean;
}

export function ResultCard({ form, isReadOnly }: ResultCardProps): ReactNode {
  const { t } = useTranslation(['qc-entry', 'job']);
  const { field: qcPass } = useController({ control: form.control, name: 'qc_pass' });
  const { field: notCleaned } = useController({ control: form.control, name: 'is_not_cleaned' });
  const verdict = qcPass.value ? 'pass' : 'fail';

  return (
    <Card title={t('result.title')}>
      <ChoiceButtons
        label={t('result.title')}
        options={[
          { value: 'pass', label: t('result.pass'), icon: 'check', tone: 'success' },
          { value: 'fail', label: t('result.fail'), icon: 'close', tone: 'danger' },
        ]}
        value={qcPass.value === null ? null : verdict}
        onChange={(choice) => qcPass.onChange(choice === 'pass')}
        isDisabled={isReadOnly}
      />
      {qcPass.value === false && (
        <Animated.View entering={FadeIn} style={styles.failureFields}>
          <FormSelectField
            form={form}
            name="failure_reason"
            label={t('result.reason')}
            placeholder={t('result.reasonPlaceholder')}
            options={FAILURE_REASONS.map((value) => ({
              value,
              label: t(`job:failureReason.${value}`),
            }))}
            isDisabled={isReadOnly}
          />
          <SwitchField
            label={t('result.notCleaned')}
            description={t('result.notCleanedDescription')}
            value={notCleaned.value}
            onChange={notCleaned.onChange}
            isDisabled={isReadOnly}
          />
          <FormTextField
            form={form}
            name="failure_note"
            label={t('result.note')}
            editable={!isReadOnly}
            multiline
          />
        </Animated.View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  failureFields: { gap: spacing.md },
});
