import { isCleaningOverdue, listFilters, type FilterSummary } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { VerdictChip } from '@/components/job-chips';
import { CaptionedText } from '@/components/ui/captioned-text';
import { Chip } from '@/components/ui/chip';
import { DataTable } from '@/components/ui/data-table';
import { EmptyText } from '@/components/ui/empty-text';
import { Page } from '@/components/ui/page';
import { SearchInput } from '@/components/ui/search-input';
import { SegmentedFilter } from '@/components/ui/segmented-filter';
import type { Column } from '@/components/ui/table';
import { usePagedRows } from '@/hooks/use-paged-rows';
import { useSearch } from '@/hooks/use-search';
import { useUrlFilters } from '@/hooks/use-url-filters';
import { formatCount, formatDate } from '@/lib/format';
import { FILTER_TYPE_LABELS } from '@/lib/labels';
import { buildFilterPath, buildSearchPath } from '@/lib/paths';
import { useApiClient } from '@/stores/api-context';

import { describeNextCleaning } from './describe-next-cleaning';

const FILTER_SCHEMAS = { view: z.literal('due-soon') };

const COLUMNS: Column<FilterSummary & { id: string }>[] = [
  {
    header: 'Serial',
    width: '23%',
    renderCell: ({ serial, type }) => (
      <CaptionedText caption={FILTER_TYPE_LABELS[type]}>{serial}</CaptionedText>
    ),
  },
  {
    header: 'Company',
    renderCell: (filter) => (
      <CaptionedText lineClamp={2} caption={filter.vehicle_registration}>
        {filter.organisation_name}
      </CaptionedText>
    ),
  },
  {
    header: 'Last cleaned',
    width: '16%',
    renderCell: (filter) => (
      <CaptionedText isSingleLine caption={formatCount(filter.cleaning_count, 'cleaning')}>
        {formatDate(filter.last_delivered_at)}
      </CaptionedText>
    ),
  },
  {
    header: 'Next cleaning',
    width: '20%',
    renderCell: (filter) => {
      const { title, caption } = describeNextCleaning(filter);
      if (!filter.next_cleaning) return <EmptyText>{title}</EmptyText>;
      return <CaptionedText caption={caption}>{title}</CaptionedText>;
    },
  },
  {
    header: 'Condition',
    width: 112,
    // Only a filter that passed has a due date.
    renderCell: (filter) =>
      filter.next_cleaning?.is_due_soon ? (
        <Chip tone="warning">
          {isCleaningOverdue(filter.next_cleaning) ? 'Overdue' : 'Due soon'}
        </Chip>
      ) : (
        <VerdictChip verdict={filter} />
      ),
  },
];

export default function FiltersPage(): ReactNode {
  const client = useApiClient();
  const search = useSearch();
  const { values, setValue } = useUrlFilters(FILTER_SCHEMAS);
  const isDueSoonView = values.view === 'due-soon';
  const query = { search: search.term, is_due_soon: isDueSoonView };
  const pagedRows = usePagedRows(['filters', 'list', query], async (cursor) => {
    const { results, next } = await listFilters(client, { ...query, cursor });
    // Two organisations can use the same serial.
    return {
      next,
      results: results.map((row) => ({ ...row, id: `${row.organisation_id} ${row.serial}` })),
    };
  });

  return (
    <Page
      title="Filters"
      subtitle="Each serial’s cleanings, across all companies"
      actions={<SearchInput placeholder="Serial or vehicle" search={search} />}
    >
      <SegmentedFilter
        label="View"
        segments={[
          { value: '', label: 'All' },
          { value: 'due-soon', label: 'Due soon' },
        ]}
        value={values.view ?? ''}
        onChange={(value) => setValue('view', value)}
      />
      <DataTable
        rowsLabel="filters"
        columns={COLUMNS}
        pagedRows={pagedRows}
        search={search}
        widerSearch={
          isDueSoonView
            ? { label: 'Search all filters', path: buildSearchPath('/filters', search.term) }
            : { label: 'Search jobs', path: buildSearchPath('/jobs', search.term) }
        }
        getRowPath={({ serial }) => buildFilterPath(serial)}
        emptyState={{
          icon: 'filterAlt',
          title: isDueSoonView ? 'No filters are due soon' : 'No filters yet',
          description: isDueSoonView
            ? 'A filter appears here 30 days before its next cleaning is due.'
            : 'A filter appears here once its first cleaning is delivered.',
        }}
      />
    </Page>
  );
}
