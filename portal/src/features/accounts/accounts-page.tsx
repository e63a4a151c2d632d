import { Group } from '@mantine/core';
import { getStateName, listOrganisations, type OrganisationReview } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { ReviewLayout } from '@/components/review-layout';
import { CaptionedText } from '@/components/ui/captioned-text';
import { Chip } from '@/components/ui/chip';
import { DataTable, type Column } from '@/components/ui/data-table';
import { Page } from '@/components/ui/page';
import { SearchInput } from '@/components/ui/search-input';
import { WaitingChip } from '@/components/waiting-chip';
import { useOrganisationCounts } from '@/hooks/use-counts';
import { usePagedRows } from '@/hooks/use-paged-rows';
import { useReviewSelection } from '@/hooks/use-review-selection';
import { useSearch } from '@/hooks/use-search';
import { formatNumber } from '@/lib/format';
import { useApiClient } from '@/stores/api-context';

import { AccountReviewPanel } from './account-review-panel';
import { getGstinFlags } from './gstin-flags';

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
  {
    header: 'Waiting',
    width: 112,
    renderCell: ({ created_at }) => <WaitingChip since={created_at} />,
  },
];

export default function AccountsPage(): ReactNode {
  const client = useApiClient();
  const search = useSearch();
  const waitingCount = useOrganisationCounts()?.pending;
  const pagedRows = usePagedRows(['organisations', 'pending', search.term], (cursor) =>
    listOrganisations(client, { status: 'Pending', search: search.term, cursor }),
  );
  const selection = useReviewSelection(pagedRows.rows);

  return (
    <Page
      title="Accounts"
      subtitle={
        waitingCount
          ? `${formatNumber(waitingCount)} waiting, oldest first`
          : 'Check each company before its first job'
      }
      actions={<SearchInput placeholder="Company or GSTIN" search={search} />}
    >
      <ReviewLayout
        panelLabel="Review account"
        selection={selection}
        renderPanel={(organisation) => <AccountReviewPanel organisation={organisation} />}
      >
        <DataTable
          rowsLabel="accounts"
          columns={COLUMNS}
          pagedRows={pagedRows}
          search={search}
          selectedId={selection.selectedRow?.id}
          onSelect={selection.selectRow}
          emptyState={{
            icon: 'domain',
            title: 'No accounts are waiting',
            description: 'When a company registers in the app, it appears here for you to check.',
          }}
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
