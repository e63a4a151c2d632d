import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui';
import { formatMeasurement } from '@/lib/qc-result-text';

import type { Measurement, QcValues } from './qc-form';

interface IncreaseDialogProps {
  values: QcValues;
  measurements: Measurement[];
  onConfirm: () => void;
  onCancel: () => void;
}

export function IncreaseDialog({
  values,
  measurements,
  onConfirm,
  onCancel,
}: IncreaseDialogProps): ReactNode {
  const { t } = useTranslation('qc-entry');
  const sentences = measurements.map(({ name, beforeField, afterField }) =>
    t('increase.line', {
      title: t(`${name}.title`),
      before: formatMeasurement(values[beforeField]),
      after: formatMeasurement(values[afterField]),
      unit: t(`${name}.unit`),
    }),
  );

  return (
    <ConfirmDialog
      isOpen
      title={t('increase.title')}
      message={[...sentences, t('increase.advice')].join(' ')}
      confirmLabel={t('increase.confirm')}
      cancelLabel={t('increase.cancel')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
