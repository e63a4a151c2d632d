import '@mantine/charts/styles.layer.css';

import { BarChart } from '@mantine/charts';
import type { FilterCleaning } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { formatDate, formatNumber } from '@/lib/format';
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
    <BarChart
      h={height}
      data={data}
      dataKey="date"
      series={[
        { name: 'Before', color: colors.inputBorder },
        { name: 'After', color: colors.primary },
      ]}
      withLegend
      legendProps={{ itemSorter: null }}
      withBarValueLabel
      valueFormatter={formatNumber}
      barProps={{ radius: 6, barSize: 28 }}
      yAxisProps={{ width: 36 }}
      tickLine="none"
      strokeDasharray="0"
      gridColor={colors.cardBorder}
      textColor={colors.secondaryText}
    />
  );
}
