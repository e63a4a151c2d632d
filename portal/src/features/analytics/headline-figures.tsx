import { SimpleGrid, Text } from '@mantine/core';
import type { Analytics } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { Caption } from '@/components/ui/caption';
import { Card } from '@/components/ui/card';
import { formatCount, formatDays, formatNumber, formatPercent } from '@/lib/format';

const NO_DELIVERY_CAPTION = 'no job delivered yet';

type Headlines = Pick<Analytics, 'job_count' | 'current_month_job_count' | 'totals'>;

export function HeadlineFigures({ analytics }: { analytics: Headlines }): ReactNode {
  const { totals, current_month_job_count: monthJobCount } = analytics;
  const hasDeliveries = totals.delivered_job_count > 0;
  const passCaption = `${formatNumber(totals.passed_count)} of ${formatCount(totals.filter_count, 'filter')}\n${formatPercent(totals.first_round_pass_rate_percent)} first time`;

  return (
    <SimpleGrid cols={{ base: 2, md: 4 }} spacing="section">
      <Headline
        label="Jobs"
        value={formatNumber(analytics.job_count)}
        caption={
          monthJobCount === null
            ? 'submitted in this period'
            : `${formatNumber(monthJobCount)} so far this month`
        }
      />
      <Headline
        label="Turnaround"
        value={formatDays(totals.turnaround_days)}
        caption={hasDeliveries ? 'accepted to delivered' : NO_DELIVERY_CAPTION}
      />
      <Headline
        label="QC pass rate"
        value={formatPercent(totals.pass_rate_percent)}
        caption={hasDeliveries ? passCaption : NO_DELIVERY_CAPTION}
      />
      <Headline
        label="Back-pressure reduction"
        value={formatPercent(totals.back_pressure_reduction_percent)}
        caption={hasDeliveries ? 'average per cleaned filter' : NO_DELIVERY_CAPTION}
      />
    </SimpleGrid>
  );
}

function Headline({ label, value, caption }: Record<'label' | 'value' | 'caption', string>) {
  return (
    <Card p="lg">
      <div role="group" aria-label={label}>
        <Text size="sm" fw={600} c="dimmed">
          {label}
        </Text>
        <Text fz={28} lh="38px" fw={700} lts="-0.02em">
          {value}
        </Text>
        <Caption style={{ whiteSpace: 'pre-line' }}>{caption}</Caption>
      </div>
    </Card>
  );
}
