import { Skeleton, Stack, Title } from '@mantine/core';
import {
  getFilterHistory,
  hasOdometer,
  joinDetails,
  type FilterCleaning,
  type FilterRecord,
} from '@sootline/api-client';
import { useQuery } from '@tanstack/react-query';
import { lazy, Suspense, type ReactNode } from 'react';
import { useParams } from 'react-router';

import { VerdictChip } from '@/components/job-chips';
import { CaptionedText } from '@/components/ui/captioned-text';
import { Card } from '@/components/ui/card';
import { ColumnLayout, ColumnLayoutSkeleton } from '@/components/ui/column-layout';
import { TextLink } from '@/components/ui/details';
import { Figure } from '@/components/ui/figure';
import { LinkButton } from '@/components/ui/link-button';
import { Page } from '@/components/ui/page';
import { QueryContent } from '@/components/ui/query-content';
import { SectionCard } from '@/components/ui/section-card';
import { Table, type Column } from '@/components/ui/table';
import {
  formatChange,
  formatCount,
  formatDate,
  formatMeasurement,
  formatPercent,
} from '@/lib/format';
import { CLEANING_METHOD_LABELS, FAILURE_REASON_LABELS, FILTER_TYPE_LABELS } from '@/lib/labels';
import { buildAccountPath, buildSearchPath } from '@/lib/paths';
import { useApiClient } from '@/stores/api-context';

import { describeNextCleaning } from './describe-next-cleaning';

const PressureChart = lazy(() => import('./pressure-chart'));

const CHART_HEIGHT = 220;

const COLUMNS: Column<FilterCleaning & { id: string }>[] = [
  {
    header: 'Job',
    renderCell: (cleaning) => (
      <CaptionedText
        isSingleLine
        caption={`${formatDate(cleaning.delivered_at)} · ${cleaning.centre_name}`}
      >
        {cleaning.ticket_number}
      </CaptionedText>
    ),
  },
  {
    header: 'Vehicle',
    width: '21%',
    renderCell: (cleaning) => (
      <CaptionedText caption={formatUsage(cleaning)}>{cleaning.vehicle_registration}</CaptionedText>
    ),
  },
  {
    header: 'Back-pressure',
    width: '30%',
    renderCell: (cleaning) => (
      <CaptionedText caption={formatOutcome(cleaning)}>
        {formatChange(cleaning.back_pressure_before_kpa, cleaning.back_pressure_after_kpa, 'kPa')}
      </CaptionedText>
    ),
  },
  { header: 'Result', width: 124, renderCell: (cleaning) => <VerdictChip verdict={cleaning} /> },
];

export default function FilterHistoryPage(): ReactNode {
  const client = useApiClient();
  const { serial = '' } = useParams();
  const query = useQuery({
    queryKey: ['filters', 'history', serial],
    queryFn: () => getFilterHistory(client, serial),
  });
  const records = query.data?.records ?? [];

  return (
    <Page
      parent={{ label: 'Filters', path: '/filters' }}
      title={query.data?.serial ?? serial}
      subtitle={
        records.length > 1 &&
        `${records.length} companies use this serial. Each sees only its own record.`
      }
    >
      <QueryContent
        query={query}
        subject="this filter"
        skeleton={<ColumnLayoutSkeleton />}
        notFoundState={{
          icon: 'filterAlt',
          title: 'No cleanings on record',
          description: 'A filter’s history starts when its first cleaning is delivered.',
          action: (
            <LinkButton to={buildSearchPath('/jobs', serial)}>
              Find jobs with this serial
            </LinkButton>
          ),
        }}
      >
        {() =>
          records.map((record) => (
            <OrganisationRecord key={record.organisation_id} record={record} />
          ))
        }
      </QueryContent>
    </Page>
  );
}

function OrganisationRecord({ record }: { record: FilterRecord }) {
  const nextCleaning = describeNextCleaning(record);
  return (
    <Stack gap="section" mb="sm">
      <Title order={2}>
        <TextLink to={buildAccountPath(record.organisation_id)}>
          {record.organisation_name}
        </TextLink>{' '}
        · {FILTER_TYPE_LABELS[record.type]}
      </Title>
      <ColumnLayout>
        <SectionCard title="Back-pressure at each cleaning, in kPa">
          <Suspense fallback={<Skeleton aria-busy h={CHART_HEIGHT} radius="md" />}>
            <PressureChart cleanings={record.cleanings} height={CHART_HEIGHT} />
          </Suspense>
        </SectionCard>
        <SectionCard title="Next cleaning">
          <Figure
            value={nextCleaning.title}
            label={[nextCleaning.caption, nextCleaning.basis].filter(Boolean).join('. ')}
          />
          <Title order={3}>Vehicles</Title>
          {record.vehicles.map((vehicle) => (
            <CaptionedText
              key={vehicle.vehicle_registration}
              caption={`${vehicle.make} ${vehicle.model} · ${formatCount(vehicle.cleaning_count, 'cleaning')}, last on ${formatDate(vehicle.last_delivered_at)}`}
            >
              {vehicle.vehicle_registration}
            </CaptionedText>
          ))}
        </SectionCard>
      </ColumnLayout>
      <Card p="xs">
        <Table
          rowsLabel="cleanings"
          columns={COLUMNS}
          rows={record.cleanings.map((cleaning) => ({ ...cleaning, id: cleaning.job_id }))}
          getRowPath={({ id }) => `/jobs/${id}`}
        />
      </Card>
    </Stack>
  );
}

function formatUsage(cleaning: FilterCleaning) {
  return hasOdometer(cleaning)
    ? formatMeasurement(cleaning.odometer_km, 'km')
    : formatMeasurement(cleaning.engine_hours, 'engine hours');
}

function formatOutcome(cleaning: FilterCleaning) {
  const { back_pressure_reduction_percent: reduction, mass_removed_grams: grams } = cleaning;
  return joinDetails(
    cleaning.failure_reason && FAILURE_REASON_LABELS[cleaning.failure_reason],
    reduction !== null && `${formatPercent(reduction)} less`,
    grams !== null && `${formatMeasurement(grams, 'g')} removed`,
    cleaning.cleaning_method && CLEANING_METHOD_LABELS[cleaning.cleaning_method],
    cleaning.round_count > 1 && formatCount(cleaning.round_count, 'round'),
  );
}
