import { SimpleGrid, Stack } from '@mantine/core';
import { getAnalytics, type Analytics, type AnalyticsQuery } from '@sootline/api-client';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { CentreFilter } from '@/components/centre-filter';
import { ExportButton } from '@/components/export-button';
import { PeriodFilter } from '@/components/period-filter';
import { Card } from '@/components/ui/card';
import { CardSkeleton } from '@/components/ui/card-skeleton';
import { ColumnLayout, ColumnLayoutSkeleton } from '@/components/ui/column-layout';
import { LinkButton } from '@/components/ui/link-button';
import { MessageState } from '@/components/ui/message-state';
import { Page } from '@/components/ui/page';
import { QueryContent } from '@/components/ui/query-content';
import { useUrlFilters } from '@/hooks/use-url-filters';
import { getDateRange, periodSchema } from '@/lib/periods';
import { useApiClient } from '@/stores/api-context';

import { FailureReasonsCard, MonthlyJobsCard, StageTimesCard } from './chart-cards';
import { CentreTable, VehicleModelTable } from './figure-tables';
import { HeadlineFigures } from './headline-figures';

const DEFAULT_PERIOD = 'last-12-months';
const FILTER_SCHEMAS = { period: periodSchema, centre_id: z.guid() };

export default function AnalyticsPage(): ReactNode {
  const client = useApiClient();
  const { values, setValue } = useUrlFilters(FILTER_SCHEMAS);
  const criteria = {
    ...getDateRange(values.period ?? DEFAULT_PERIOD),
    centre_id: values.centre_id,
  };
  const query = useQuery({
    queryKey: ['analytics', criteria],
    queryFn: () => getAnalytics(client, criteria),
    placeholderData: keepPreviousData,
  });

  return (
    <Page
      title="Analytics"
      actions={
        <>
          <PeriodFilter
            label="Period"
            defaultPreset={DEFAULT_PERIOD}
            period={values.period}
            onChange={(value) => setValue('period', value)}
          />
          <CentreFilter
            centreId={values.centre_id}
            onChange={(value) => setValue('centre_id', value)}
          />
          <ExportButton criteria={criteria} />
        </>
      }
    >
      <QueryContent query={query} subject="the figures" skeleton={<AnalyticsSkeleton />}>
        {(analytics) => (
          <Stack
            gap="section"
            aria-busy={query.isPlaceholderData}
            opacity={query.isPlaceholderData ? 0.5 : 1}
          >
            {analytics.job_count === 0 && analytics.totals.delivered_job_count === 0 ? (
              <NoJobsCard isFiltered={values.period !== 'all' || values.centre_id !== undefined} />
            ) : (
              <AnalyticsSections analytics={analytics} criteria={criteria} />
            )}
          </Stack>
        )}
      </QueryContent>
    </Page>
  );
}

function AnalyticsSections({
  analytics,
  criteria,
}: {
  analytics: Analytics;
  criteria: AnalyticsQuery;
}) {
  return (
    <>
      <HeadlineFigures analytics={analytics} />
      <ColumnLayout>
        <MonthlyJobsCard months={analytics.jobs_per_month} />
        <StageTimesCard stages={analytics.stages} />
      </ColumnLayout>
      <CentreTable criteria={criteria} />
      <ColumnLayout>
        <VehicleModelTable models={analytics.vehicle_models} />
        <div>
          <FailureReasonsCard
            failures={analytics.failure_reasons}
            filterCount={analytics.totals.filter_count}
          />
        </div>
      </ColumnLayout>
    </>
  );
}

function NoJobsCard({ isFiltered }: { isFiltered: boolean }) {
  return (
    <Card>
      {isFiltered ? (
        <MessageState
          icon="monitoring"
          title="No jobs in this period"
          description="Nothing was submitted or delivered. Choose a longer period, or another centre."
          action={<LinkButton to="?period=all">Show all time and all centres</LinkButton>}
        />
      ) : (
        <MessageState
          icon="monitoring"
          title="No jobs yet"
          description="The figures start with the first job that a customer submits in the app."
        />
      )}
    </Card>
  );
}

function AnalyticsSkeleton() {
  return (
    <Stack gap="section">
      <SimpleGrid cols={{ base: 2, md: 4 }} spacing="section">
        {Array.from({ length: 4 }, (_, index) => (
          <CardSkeleton key={index} lineCount={2} />
        ))}
      </SimpleGrid>
      <ColumnLayoutSkeleton />
    </Stack>
  );
}
