import type { FilterCleaning } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { ColumnChart } from '@/components/ui/column-chart';
import { formatChange, formatDate } from '@/lib/format';
import { colors } from '@/theme/tokens';

interface PressureChartProps {
  /** The latest first. */
  cleanings: FilterCleaning[];
  height: number;
}

export default function PressureChart({ cleanings, height }: PressureChartProps): ReactNode {
  const data = cleanings.toReversed().map((cleaning) => ({
    date: formatDate(cleaning.delivered_at),
    Before: cleaning.back_pressure_before_kpa,
    After: cleaning.back_pressure_after_kpa,
  }));

  return (
    <ColumnChart
      h={height}
      data={data}
      dataKey="date"
      series={[
        { name: 'Before', color: colors.inputBorder },
        { name: 'After', color: colors.primary },
      ]}
      aria-label={data
        .map(({ date, Before, After }) => `${date}: ${formatChange(Before, After, 'kPa')}`)
        .join(', ')}
      withLegend
      legendProps={{ itemSorter: null }}
      barProps={{ radius: 6, barSize: 28 }}
      yAxisProps={{ width: 36 }}
    />
  );
}
