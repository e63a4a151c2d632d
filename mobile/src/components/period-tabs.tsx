import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PERIODS } from '@/lib/period';
import type { Period } from '@/lib/period';

import { SegmentedTabs } from './ui';

interface PeriodTabsProps {
  value: Period;
  onChange: (period: Period) => void;
}

export function PeriodTabs({ value, onChange }: PeriodTabsProps): ReactElement {
  const { t } = useTranslation('centre');
  const options = PERIODS.map((period) => ({ value: period, label: t(`period.${period}`) }));
  return <SegmentedTabs options={options} value={value} onChange={onChange} />;
}
