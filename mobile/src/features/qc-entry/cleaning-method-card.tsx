import type { CleaningMethod } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, ChoiceButtons } from '@/components/ui';

import type { QcForm } from './qc-form';
import { useIsNotCleaned } from './use-is-not-cleaned';

const CLEANING_METHODS: CleaningMethod[] = ['pneumatic', 'thermal', 'aqueous', 'ultrasonic'];

interface CleaningMethodCardProps {
  form: QcForm;
  isReadOnly: boolean;
}

export function CleaningMethodCard({ form, isReadOnly }: CleaningMethodCardProps): ReactNode {
  const { t } = useTranslation('qc-entry');
  const { field } = useController({ control: form.control, name: 'cleaning_method' });
  const isNotCleaned = useIsNotCleaned(form);
  if (isNotCleaned || (isReadOnly && field.value === null)) return null;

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
