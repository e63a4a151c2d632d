import type { CleaningMethod } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, ChoiceButtons } from '@/components/ui';

import type { QcForm } from './qc-form';

const CLEANING_METHODS: CleaningMethod[] = ['pneumatic', 'thermal', 'aqueous', 'ultrasonic'];

interface CleaningMethodCardProps {
  form: QcForm;
  isReadOnly: boolean;
}

export function CleaningMethodCard({ form, isReadOnly }: CleaningMethodCardProps): ReactNode {
  const { t } = useTranslation('qc-entry');
  const { control } = form;
  const { field } = useController({ control, name: 'cleaning_method' });
  const [qcPass, isNotCleaned] = useWatch({ control, name: ['qc_pass', 'is_not_cleaned'] });
  if ((qcPass === false && isNotCleaned) || (isReadOnly && field.value === null)) return null;

  return (
    <Card title={t('method.title')} accessory={isReadOnly ? undefined : t('method.optional')}>
      <ChoiceButtons
        label={t('method.title')}
        options={CLEANING_METHODS.map((value) => ({ value, label: t(`method.${value}`) }))}
        value={field.value}
        // The method is optional, so a second tap clears it.
        onChange={(method) => field.onChange(method === field.value ? null : method)}
        isDisabled={isReadOnly}
      />
    </Card>
  );
}
