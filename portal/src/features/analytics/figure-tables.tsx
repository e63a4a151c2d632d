import { Box, Group, Text } from '@mantine/core';
import { listCentreFigures } from '@sootline/api-client';
import type { AnalyticsQuery, CentreFigures, VehicleModelFigures } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { Caption } from '@/components/ui/caption';
import { CaptionedText } from '@/components/ui/captioned-text';
import { DataTable } from '@/components/ui/data-table';
import { EmptyText } from '@/components/ui/empty-text';
import { SectionCard } from '@/components/ui/section-card';
import { Table, type Column } from '@/components/ui/table';
import { usePagedRows } from '@/hooks/use-paged-rows';
import { formatDays, formatNumber, formatPercent } from '@/lib/format';
import { useApiClient } from '@/stores/api-context';
import { colors } from '@/theme/tokens';

import { Bar } from './bars';

const CENTRE_PAGE_SIZE = 10;

const CENTRE_COLUMNS: Column<CentreFigures>[] = [
  { header: 'Centre', renderCell: ({ name }) => <CaptionedText>{name}</CaptionedText> },
  { header: 'Jobs', renderCell: (centre) => formatNumber(centre.job_count) },
  { header: 'Turnaround', renderCell: (centre) => formatDays(centre.turnaround_days) },
  {
    header: 'QC pass rate',
    width: '26%',
    renderCell: ({ pass_rate_percent: percent }) =>
      percent === null ? (
        <EmptyText>No results yet</EmptyText>
      ) : (
        <Group gap={10} wrap="nowrap">
          <Bar fraction={percent / 100} color={colors.primary} />
          <Text size="sm" fw={600} w={50}>
            {formatPercent(percent)}
          </Text>
        </Group>
      ),
  },
  {
    header: 'First time',
    renderCell: (centre) => formatPercent(centre.first_round_pass_rate_percent),
  },
  {
    header: 'Reduction',
    isWideOnly: true,
    renderCell: (centre) => formatPercent(centre.back_pressure_reduction_percent),
  },
  { header: 'Disputes', renderCell: (centre) => formatNumber(centre.dispute_count) },
];

const MODEL_COLUMNS: Column<VehicleModelFigures & { id: string }>[] = [
  {
    header: 'Vehicle',
    renderCell: ({ make, model }) => <CaptionedText>{`${make} ${model}`}</CaptionedText>,
  },
  { header: 'Jobs', renderCell: (row) => formatNumber(row.delivered_job_count) },
  { header: 'Filters', renderCell: (row) => formatNumber(row.filter_count) },
  { header: 'Pass rate', renderCell: (row) => formatPercent(row.pass_rate_percent) },
  { header: 'Reduction', renderCell: (row) => formatPercent(row.back_pressure_reduction_percent) },
];

export function CentreTable({ criteria }: { criteria: AnalyticsQuery }): ReactNode {
  const client = useApiClient();
  const pagedRows = usePagedRows(['analytics', 'centres', criteria], (cursor) =>
    listCentreFigures(client, { ...criteria, cursor, page_size: CENTRE_PAGE_SIZE }),
  );
  return (
    <DataTable
      rowsLabel="results by centre"
      isCompact
      columns={CENTRE_COLUMNS}
      pagedRows={pagedRows}
      emptyState={{
        icon: 'monitoring',
        title: 'No centres yet',
        description: 'Each centre that you add gets its own figures here.',
      }}
    />
  );
}

export function VehicleModelTable({ models }: { models: VehicleModelFigures[] }): ReactNode {
  const rows = models.map((row) => ({ ...row, id: `${row.make}\n${row.model}` }));
  return (
    <SectionCard
      title="Results by make and model"
      aside={<Caption>Up to 20, by delivered jobs</Caption>}
    >
      {rows.length > 0 ? (
        // Aligns the cells' text with the card's title.
        <Box mx={-12}>
          <Table
            rowsLabel="results by make and model"
            isCompact
            columns={MODEL_COLUMNS}
            rows={rows}
          />
        </Box>
      ) : (
        <EmptyText>No job was delivered in this period.</EmptyText>
      )}
    </SectionCard>
  );
}
