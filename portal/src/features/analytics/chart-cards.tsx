import { Skeleton } from '@mantine/core';
import type { FailureCount, JobStatus, MonthJobCount, StageTime } from '@sootline/api-client';
import { lazy, Suspense, type ReactNode } from 'react';

import { Caption } from '@/components/ui/caption';
import { EmptyText } from '@/components/ui/empty-text';
import { SectionCard } from '@/components/ui/section-card';
import { formatDays, formatNumber } from '@/lib/format';
import { FAILURE_REASON_LABELS, STATUS_LABELS } from '@/lib/labels';
import { tones } from '@/theme/tokens';

import { BarList } from './bars';

const MonthlyJobsChart = lazy(() => import('./monthly-jobs-chart'));

const CHART_HEIGHT = 256;
// These follow the first delivery, where turnaround ends.
const LATE_STAGES: JobStatus[] = ['Delivered', 'Disputed'];

export function MonthlyJobsCard({ months }: { months: MonthJobCount[] }): ReactNode {
  return (
    <SectionCard
      title="Jobs per month"
      aside={
        months.some((month) => month.is_current) && (
          <Caption>The yellow bar is this month so far</Caption>
        )
      }
    >
      {months.some((month) => month.job_count > 0) ? (
        <Suspense fallback={<Skeleton aria-busy h={CHART_HEIGHT} radius="md" />}>
          <MonthlyJobsChart months={months} height={CHART_HEIGHT} />
        </Suspense>
      ) : (
        <EmptyText>No job was submitted in this period.</EmptyText>
      )}
    </SectionCard>
  );
}

export function StageTimesCard({ stages }: { stages: StageTime[] }): ReactNode {
  const items = stages
    .filter(({ status }) => !LATE_STAGES.includes(status))
    .map(({ status, average_days: days }) => ({
      label: STATUS_LABELS[status],
      value: days,
      text: formatDays(days),
    }));
  return (
    <SectionCard title="Average time in each stage">
      {items.some(({ value }) => value !== null) ? (
        <BarList items={items} color={tones.progress.text} />
      ) : (
        <EmptyText>No job was delivered in this period.</EmptyText>
      )}
    </SectionCard>
  );
}

interface FailureReasonsCardProps {
  failures: FailureCount[];
  filterCount: number;
}

export function FailureReasonsCard({ failures, filterCount }: FailureReasonsCardProps): ReactNode {
  const items = failures.map(({ reason, filter_count: count }) => ({
    label: FAILURE_REASON_LABELS[reason],
    value: count,
    text: formatNumber(count),
  }));
  return (
    <SectionCard title="Why filters failed">
      {items.length > 0 ? (
        <BarList items={items} color={tones.danger.text} />
      ) : (
        <EmptyText>
          {filterCount > 0 ? 'No filter failed.' : 'No filter was checked in this period.'}
        </EmptyText>
      )}
    </SectionCard>
  );
}
