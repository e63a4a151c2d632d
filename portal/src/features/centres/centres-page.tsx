import { Button } from '@mantine/core';
import { formatPhone, listCentres, type Centre } from '@sootline/api-client';
import { lazy, Suspense, useState, type ReactNode } from 'react';

import { RecordActions } from '@/components/record-actions';
import { CaptionedText } from '@/components/ui/captioned-text';
import { DataTable } from '@/components/ui/data-table';
import { TextLink } from '@/components/ui/details';
import { Icon } from '@/components/ui/icon';
import { Page } from '@/components/ui/page';
import { SearchInput } from '@/components/ui/search-input';
import type { Column } from '@/components/ui/table';
import { useAddDialog } from '@/hooks/use-add-dialog';
import { usePagedRows } from '@/hooks/use-paged-rows';
import { useSearch } from '@/hooks/use-search';
import { formatNumber } from '@/lib/format';
import { useApiClient } from '@/stores/api-context';

import { CentreActivationDialog } from './centre-activation-dialog';
import { CentreStatus } from './centre-status';

const CentreDialog = lazy(() => import('./centre-dialog'));

interface OpenDialog {
  type: 'edit' | 'activation';
  centre: Centre;
}

const COLUMNS: Column<Centre>[] = [
  {
    header: 'Centre',
    renderCell: ({ name, address }) => <CaptionedText caption={address}>{name}</CaptionedText>,
  },
  {
    header: 'City',
    width: '25%',
    renderCell: ({ city, phone }) => (
      <CaptionedText caption={formatPhone(phone)}>{city}</CaptionedText>
    ),
  },
  {
    header: 'Open jobs',
    width: '11%',
    renderCell: (centre) => (
      <TextLink to={`/jobs?status=open&centre_id=${centre.id}`}>
        {formatNumber(centre.open_job_count ?? 0)} of {formatNumber(centre.capacity)}
      </TextLink>
    ),
  },
  { header: 'Status', width: '22%', renderCell: (centre) => <CentreStatus centre={centre} /> },
];

export default function CentresPage(): ReactNode {
  const client = useApiClient();
  const search = useSearch();
  const addDialog = useAddDialog();
  const [dialog, setDialog] = useState<OpenDialog>();
  const closeDialog = () => setDialog(undefined);
  const pagedRows = usePagedRows(['centres', 'table', search.term], (cursor) =>
    listCentres(client, { search: search.term, cursor }),
  );

  const actionsColumn: Column<Centre> = {
    header: 'Actions',
    isHeaderHidden: true,
    width: 96,
    renderCell: (centre) => (
      <RecordActions
        record={centre}
        onEdit={() => setDialog({ type: 'edit', centre })}
        onToggleActive={() => setDialog({ type: 'activation', centre })}
      />
    ),
  };

  return (
    <Page
      title="Centres"
      subtitle="Where filters are cleaned"
      actions={
        <>
          <SearchInput placeholder="Name or city" search={search} />
          <Button leftSection={<Icon name="add" />} onClick={addDialog.open}>
            Add centre
          </Button>
        </>
      }
    >
      <DataTable
        rowsLabel="centres"
        columns={[...COLUMNS, actionsColumn]}
        pagedRows={pagedRows}
        search={search}
        emptyState={{
          icon: 'warehouse',
          title: 'No centres yet',
          description: 'Add your first centre, so that customers can send jobs to it.',
        }}
      />
      <Suspense>
        {addDialog.isOpen && <CentreDialog onClose={addDialog.close} />}
        {dialog?.type === 'edit' && <CentreDialog centre={dialog.centre} onClose={closeDialog} />}
      </Suspense>
      {dialog?.type === 'activation' && (
        <CentreActivationDialog centre={dialog.centre} onClose={closeDialog} />
      )}
    </Page>
  );
}
