import { Group } from '@mantine/core';
import { listJobs, type JobSummary } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { CentreFilter } from '@/components/centre-filter';
import { ExportButton } from '@/components/export-button';
import { TicketCell, VehicleCell } from '@/components/job-cells';
import { JobStatusChip, OverdueChip } from '@/components/job-chips';
import { PeriodFilter } from '@/components/period-filter';
import { CaptionedText } from '@/components/ui/captioned-text';
import { DataTable } from '@/components/ui/data-table';
import { EmptyText } from '@/components/ui/empty-text';
import { FilterBar } from '@/components/ui/filter-bar';
import { FilterSelect } from '@/components/ui/filter-select';
import { Page } from '@/components/ui/page';
import { RecordFilter } from '@/components/ui/record-filter';
import { SearchInput } from '@/components/ui/search-input';
import { SegmentedFilter } from '@/components/ui/segmented-filter';
import type { Column } from '@/components/ui/table';
import { usePagedRows } from '@/hooks/use-paged-rows';
import { useSearch } from '@/hooks/use-search';
import { useUrlFilters } from '@/hooks/use-url-filters';
import { formatDate, formatElapsedTime, NO_VALUE } from '@/lib/format';
import { isOpenStatus } from '@/lib/job-status';
import { buildSearchPath } from '@/lib/paths';
import { useApiClient } from '@/stores/api-context';

import {
  JOB_FILTER_SCHEMAS,
  STAGE_TIME_OPTIONS,
  STATUS_OPTIONS,
  toJobCriteria,
} from './job-filters';

const EMPTY_STATES = {
  all: {
    title: 'No jobs yet',
    description: 'Every job that a customer submits in the app is listed here.',
  },
  overdue: {
    title: 'No jobs are overdue',
    description: 'A job appears here when its promised date passes before it is delivered.',
  },
  'off-road': {
    title: 'No vehicles are off road',
    description: 'A job appears here while its customer marks the vehicle as off road.',
  },
};

const COLUMNS: Column<JobSummary>[] = [
  {
    header: 'Ticket',
    width: '22%',
    renderCell: (job) => <TicketCell job={job} />,
  },
  {
    header: 'Vehicle',
    width: '20%',
    renderCell: (job) => <VehicleCell job={job} />,
  },
  {
    header: 'Centre',
    renderCell: (job) =>
      job.centre_name ? (
        <CaptionedText
          lineClamp={2}
          caption={job.promised_date && `Promised ${formatDate(job.promised_date)}`}
        >
          {job.centre_name}
        </CaptionedText>
      ) : (
        <EmptyText>None chosen</EmptyText>
      ),
  },
  {
    header: 'Status',
    width: '15%',
    renderCell: (job) => (
      <Group gap={4}>
        <JobStatusChip status={job.status} />
        <OverdueChip job={job} />
      </Group>
    ),
  },
  {
    header: 'In stage',
    width: 96,
    renderCell: ({ status, status_changed_at }) =>
      isOpenStatus(status) ? formatElapsedTime(status_changed_at, new Date()) : NO_VALUE,
  },
  {
    header: 'Submitted',
    width: 116,
    isWideOnly: true,
    renderCell: (job) => formatDate(job.created_at),
  },
];

export default function JobsPage(): ReactNode {
  const client = useApiClient();
  const search = useSearch();
  const filters = useUrlFilters(JOB_FILTER_SCHEMAS);
  const { values, setValue } = filters;
  const criteria = { ...toJobCriteria(values), search: search.term };
  const pagedRows = usePagedRows(['jobs', 'list', criteria], (cursor) =>
    listJobs(client, { ...criteria, cursor }),
  );

  const { view, ...otherValues } = values;
  const hasOtherFilters = Object.keys(otherValues).length > 0;

  return (
    <Page
      title="Jobs"
      subtitle="Every job, newest first"
      actions={
        <>
          <SearchInput placeholder="Ticket, serial, vehicle, company" search={search} />
          <ExportButton criteria={criteria} />
        </>
      }
    >
      <FilterBar filters={filters}>
        <SegmentedFilter
          label="View"
          segments={[
            { value: '', label: 'All' },
            { value: 'overdue', label: 'Overdue' },
            { value: 'off-road', label: 'Off road' },
          ]}
          value={view ?? ''}
          onChange={(value) => setValue('view', value)}
        />
        <FilterSelect
          label="Show status"
          options={{ '': 'Any status', ...STATUS_OPTIONS }}
          value={values.status}
          onChange={(value) => setValue('status', value)}
        />
        <CentreFilter
          centreId={values.centre_id}
          onChange={(value) => setValue('centre_id', value)}
        />
        <PeriodFilter
          label="Submitted"
          period={values.period}
          onChange={(value) => setValue('period', value)}
        />
        <FilterSelect
          label="Time in stage"
          options={{ '': 'Any time in stage', ...STAGE_TIME_OPTIONS }}
          value={values.in_stage}
          onChange={(value) => setValue('in_stage', value)}
        />
        {values.organisation_id && (
          <RecordFilter
            name={pagedRows.rows?.[0]?.organisation_name}
            onRemove={() => setValue('organisation_id', '')}
          />
        )}
      </FilterBar>
      <DataTable
        rowsLabel="jobs"
        columns={COLUMNS}
        pagedRows={pagedRows}
        search={search}
        filters={{ isActive: hasOtherFilters, clear: filters.clear }}
        widerSearch={
          filters.isActive
            ? { label: 'Search all jobs', path: buildSearchPath('/jobs', search.term) }
            : undefined
        }
        getRowPath={(job) => `/jobs/${job.id}`}
        emptyState={{ icon: 'listAlt', ...EMPTY_STATES[view ?? 'all'] }}
      />
    </Page>
  );
}
