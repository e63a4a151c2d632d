import { Button } from '@mantine/core';
import { listCentres, updateCentre, type Centre } from '@sootline/api-client';
import { useState, type ReactNode } from 'react';

import { ActivationDialog } from '@/components/activation-dialog';
import { RecordActions } from '@/components/record-actions';
import { CaptionedText } from '@/components/ui/captioned-text';
import { Chip } from '@/components/ui/chip';
import { DataTable, type Column } from '@/components/ui/data-table';
import { Icon } from '@/components/ui/icon';
import { Page } from '@/components/ui/page';
import { SearchInput } from '@/components/ui/search-input';
import { usePagedRows } from '@/hooks/use-paged-rows';
import { useSearch } from '@/hooks/use-search';
import { formatNumber, formatPhone } from '@/lib/format';
import { useApiClient } from '@/stores/api-context';

import { CentreDialog } from './centre-dialog';

type OpenDialog = { type: 'form'; centre?: Centre } | { type: 'activation'; centre: Centre };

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
    renderCell: (centre) =>
      `${formatNumber(centre.open_job_count ?? 0)} of ${formatNumber(centre.capacity)}`,
  },
  { header: 'Status', width: '16%', renderCell: (centre) => <CentreStatusChip centre={centre} /> },
];

export default function CentresPage(): ReactNode {
  const client = useApiClient();
  const search = useSearch();
  const [dialog, setDialog] = useState<OpenDialog>();
  const closeDialog = () => setDialog(undefined);
  const pagedRows = usePagedRows(['centres', 'table', search.term], () =>
    listCentres(client, { search: search.term }),
  );

  const actionsColumn: Column<Centre> = {
    header: 'Actions',
    isHeaderHidden: true,
    width: 96,
    renderCell: (centre) => (
      <RecordActions
        record={centre}
        onEdit={() => setDialog({ type: 'form', centre })}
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
          <Button leftSection={<Icon name="add" />} onClick={() => setDialog({ type: 'form' })}>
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
          description:
            'Add your first centre so that customers can send jobs to it. Then add its staff under Employees.',
        }}
      />
      {dialog?.type === 'form' && <CentreDialog centre={dialog.centre} onClose={closeDialog} />}
      {dialog?.type === 'activation' && (
        <ActivationDialog
          record={dialog.centre}
          deactivationEffect="Customers will no longer see this centre. Jobs that it has not accepted go back to their customers to choose again, and its staff finish the rest."
          reactivationEffect="Customers will be able to choose this centre again whenever it is accepting jobs."
          setActive={(isActive) => updateCentre(client, dialog.centre.id, { is_active: isActive })}
          onClose={closeDialog}
        />
      )}
    </Page>
  );
}

function CentreStatusChip({ centre }: { centre: Centre }) {
  if (!centre.is_active) return <Chip tone="neutral">Deactivated</Chip>;
  if (!centre.is_accepting_jobs) return <Chip tone="progress">Not accepting</Chip>;
  if (centre.capacity_status === 'busy') return <Chip tone="warning">Busy</Chip>;
  return <Chip tone="success">Has space</Chip>;
}
