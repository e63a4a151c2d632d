import { Group } from '@mantine/core';
import {
  getOrganisation,
  getStateName,
  listOrganisations,
  type OrganisationReview,
} from '@sootline/api-client';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { ReviewLayout } from '@/components/review-layout';
import { CaptionedText } from '@/components/ui/captioned-text';
import { Chip } from '@/components/ui/chip';
import { DataTable } from '@/components/ui/data-table';
import { Page } from '@/components/ui/page';
import { RecordFilter } from '@/components/ui/record-filter';
import { SearchInput } from '@/components/ui/search-input';
import { SegmentedFilter } from '@/components/ui/segmented-filter';
import type { Column } from '@/components/ui/table';
import { WaitingChip } from '@/components/waiting-chip';
import { useOrganisationCounts } from '@/hooks/use-counts';
import { usePagedRows } from '@/hooks/use-paged-rows';
import { useReviewSelection } from '@/hooks/use-review-selection';
import { useSearch } from '@/hooks/use-search';
import { useUrlFilters } from '@/hooks/use-url-filters';
import { formatNumber } from '@/lib/format';
import { buildSearchPath } from '@/lib/paths';
import { useApiClient } from '@/stores/api-context';

import { AccountReviewPanel } from './account-review-panel';
import { AccountStatusChip } from './account-status-chip';
import { getGstinFlags } from './gstin-flags';

const FILTER_SCHEMAS = { status: z.enum(['Pending', 'Approved', 'Rejected', 'all']), id: z.guid() };

const EMPTY_STATES = {
  Pending: {
    title: 'No accounts are waiting',
    description: 'When a company registers in the app, it appears here for you to check.',
  },
  Approved: {
    title: 'No approved accounts',
    description: 'A company appears here once you approve it.',
  },
  Rejected: {
    title: 'No rejected accounts',
    description: 'A company appears here if you reject it or revoke its approval.',
  },
  all: { title: 'No accounts yet', description: 'Companies register in the Sootline app.' },
};

const COLUMNS: Column<OrganisationReview>[] = [
  {
    header: 'Company',
    renderCell: ({ name, state_code }) => (
      <CaptionedText caption={getStateName(state_code)}>{name}</CaptionedText>
    ),
  },
  {
    header: 'GSTIN',
    width: 190,
    renderCell: (organisation) => <GstinCell organisation={organisation} />,
  },
];

const WAITING_COLUMN: Column<OrganisationReview> = {
  header: 'Waiting',
  width: 112,
  renderCell: ({ created_at }) => <WaitingChip since={created_at} />,
};

const STATUS_COLUMN: Column<OrganisationReview> = {
  header: 'Status',
  width: 112,
  renderCell: ({ status }) => <AccountStatusChip status={status} />,
};

export default function AccountsPage(): ReactNode {
  const client = useApiClient();
  const search = useSearch();
  const filters = useUrlFilters(FILTER_SCHEMAS);
  const { status = 'Pending', id } = filters.values;
  const isPending = status === 'Pending';
  // A search or another tab takes precedence over the account that a link opened.
  const linkedId = status === 'all' && !search.term ? id : undefined;
  const counts = useOrganisationCounts();
  const pagedRows = usePagedRows(
    ['organisations', 'list', status, linkedId, search.term],
    async (cursor) => {
      if (linkedId) return { results: [await getOrganisation(client, linkedId)], next: null };
      return listOrganisations(client, {
        status: status === 'all' ? undefined : status,
        search: search.term,
        cursor,
      });
    },
  );
  const selection = useReviewSelection(pagedRows.rows);

  return (
    <Page
      title="Accounts"
      subtitle={
        isPending && counts?.pending
          ? `${formatNumber(counts.pending)} waiting, oldest first`
          : 'Check each company before its first job'
      }
      actions={<SearchInput placeholder="Company, GSTIN, name, phone" search={search} />}
    >
      <ReviewLayout
        hasDecisions={isPending}
        panelLabel="Review account"
        selection={selection}
        renderPanel={(organisation) => <AccountReviewPanel organisation={organisation} />}
      >
        <Group gap="xs" mb="section">
          <SegmentedFilter
            label="Status"
            segments={[
              { value: 'Pending', label: 'Waiting', count: counts?.pending },
              { value: 'Approved', label: 'Approved', count: counts?.approved },
              { value: 'Rejected', label: 'Rejected', count: counts?.rejected },
              { value: 'all', label: 'All' },
            ]}
            value={status}
            onChange={(value) => filters.setValue('status', value)}
          />
          {linkedId && (
            <RecordFilter
              name={pagedRows.rows?.[0]?.name}
              onRemove={() => filters.setValue('id', '')}
            />
          )}
        </Group>
        <DataTable
          rowsLabel="accounts"
          columns={[...COLUMNS, isPending ? WAITING_COLUMN : STATUS_COLUMN]}
          pagedRows={pagedRows}
          search={search}
          widerSearch={
            status === 'all'
              ? undefined
              : {
                  label: 'Search all accounts',
                  path: buildSearchPath('/accounts', search.term, { status: 'all' }),
                }
          }
          selectedId={selection.selectedRow?.id}
          onSelect={selection.selectRow}
          emptyState={{ icon: 'domain', ...EMPTY_STATES[status] }}
        />
      </ReviewLayout>
    </Page>
  );
}

function GstinCell({ organisation }: { organisation: OrganisationReview }) {
  return (
    <Group gap={4}>
      {organisation.gstin}
      {getGstinFlags(organisation).map(({ tone, label }) => (
        <Chip key={label} tone={tone}>
          {label}
        </Chip>
      ))}
    </Group>
  );
}
