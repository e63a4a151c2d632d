import type { MonthJobCount } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { ColumnChart } from '@/components/ui/column-chart';
import { formatDateParts } from '@/lib/format';
import { colors } from '@/theme/tokens';

const MONTHS_PER_YEAR = 12;
// With more bars than this, the labels would overlap, and the tooltip gives the values.
const MAX_LABELLED_BAR_COUNT = 18;

interface MonthlyJobsChartProps {
  months: MonthJobCount[];
  height: number;
}

export default function MonthlyJobsChart({ months, height }: MonthlyJobsChartProps): ReactNode {
  const year = months.length > MONTHS_PER_YEAR ? 'numeric' : undefined;
  const data = months.map(({ month, job_count, is_current }) => ({
    month: formatDateParts(month, { month: 'short', year }),
    Jobs: job_count,
    color: is_current ? colors.accent : colors.primary,
  }));

  return (
    <ColumnChart
      h={height}
      data={data}
      dataKey="month"
      series={[{ name: 'Jobs', color: colors.primary }]}
      aria-label={data.map(({ month, Jobs }) => `${month}: ${Jobs}`).join(', ')}
      withBarValueLabel={months.length <= MAX_LABELLED_BAR_COUNT}
      maxBarWidth={30}
      barProps={{ radius: 6 }}
      barChartProps={{ margin: { top: 20 } }}
      yAxisProps={{ allowDecimals: false, width: 48 }}
    />
  );
}
