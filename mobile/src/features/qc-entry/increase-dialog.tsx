import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui';
import type { QcInput } from '@/lib/qc-values';

import { getUnit, type Measurement } from './qc-form';

interface IncreaseDialogProps {
  input: QcInput;
  measurements: Measurement[];
  onConfirm: () => void;
  onCancel: () => void;
}

export function IncreaseDialog({
  input,
  measurements,
  onConfirm,
  onCancel,
}: IncreaseDialogProps): ReactNode {
  const { t } = useTranslation('qc-entry');
  const sentences = measurements.map((measurement) =>
    t('increase.line', {
      title: t(`${measurement.name}.title`),
      before: input[measurement.beforeField],
      after: input[measurement.afterField],
      unit: t(`unit.${getUnit(measurement, input.pressureUnit)}`),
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
