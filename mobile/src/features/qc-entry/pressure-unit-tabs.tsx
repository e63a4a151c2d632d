import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedTabs } from '@/components/ui';
import { PRESSURE_UNITS, type PressureUnit } from '@/lib/pressure-units';

import { convertPressureText, type QcForm } from './qc-form';

interface PressureUnitTabsProps {
  form: QcForm;
  onChange: (unit: PressureUnit) => void;
}

/** Changing the unit converts the readings, so it stands above them, to be chosen first. */
export function PressureUnitTabs({ form, onChange }: PressureUnitTabsProps): ReactNode {
  const { t } = useTranslation('qc-entry');
  const unit = useWatch({ control: form.control, name: 'pressureUnit' });

  function changeUnit(newUnit: PressureUnit) {
    for (const field of ['back_pressure_before_kpa', 'back_pressure_after_kpa'] as const) {
      form.setValue(field, convertPressureText(form.getValues(field), unit, newUnit));
    }
    form.setValue('pressureUnit', newUnit);
    onChange(newUnit);
  }

  return (
    <SegmentedTabs
      options={PRESSURE_UNITS.map((value) => ({ value, label: t(`unit.${value}`) }))}
      value={unit}
      onChange={changeUnit}
    />
  );
}
