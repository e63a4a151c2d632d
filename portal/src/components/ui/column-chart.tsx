import '@mantine/charts/styles.layer.css';

import { BarChart, type BarChartProps } from '@mantine/charts';
import type { ReactNode } from 'react';

import { formatNumber } from '@/lib/format';
import { colors } from '@/theme/tokens';

// The outline keeps a grid line from running through a value.
const VALUE_LABEL_PROPS = {
  fill: colors.text,
  stroke: colors.card,
  strokeWidth: 6,
  paintOrder: 'stroke',
};

/** Import it only from a lazy module, which keeps the chart library out of a page's first load. */
export function ColumnChart(props: BarChartProps & { 'aria-label': string }): ReactNode {
  return (
    <BarChart
      role="figure"
      withBarValueLabel
      valueFormatter={formatNumber}
      valueLabelProps={VALUE_LABEL_PROPS}
      tickLine="none"
      strokeDasharray="0"
      gridColor={colors.cardBorder}
      textColor={colors.secondaryText}
      {...props}
    />
  );
}
