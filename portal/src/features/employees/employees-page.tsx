import { Button } from '@mantine/core';
import {
  listEmployees,
  updateEmployee,
  type CreatedEmployee,
  type Employee,
} from '@sootline/api-client';
import { isPast } from 'date-fns';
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
import { ROLE_LABELS } from '@/lib/labels';
import { useApiClient } from '@/stores/api-context';

import { EmployeeDialog } from './employee-dialog';
import { TemporaryPasswordDialog } from './temporary-password-dialog';

type OpenDialog =
  | { type: 'form'; employee?: Employee }
  | { type: 'activation'; employee: Employee }
  | { type: 'password'; employee: CreatedEmployee };

const COLUMNS: Column<Employee>[] = [
  {
    header: 'Name',
    renderCell: ({ name, email }) => <CaptionedText caption={email}>{name}</CaptionedText>,
  },
  {
    header: 'Role',
    width: '25%',
    renderCell: ({ role, centre }) => (
      <CaptionedText caption={centre?.name}>{ROLE_LABELS[role]}</CaptionedText>
    ),
  },
  {
    header: 'Status',
    width: '17%',
    renderCell: (employee) => <EmployeeStatusChip employee={employee} />,
  },
];

export default function EmployeesPage(): ReactNode {
  const client = useApiClient();
  const search = useSearch();
  const [dialog, setDialog] = useState<OpenDialog>();
  const closeDialog = () => setDialog(undefined);
  const pagedRows = usePagedRows(['employees', search.term], (cursor) =>
    listEmployees(client, { search: search.term, cursor }),
  );

  const actionsColumn: Column<Employee> = {
    header: 'Actions',
    isHeaderHidden: true,
    width: 96,
    renderCell: (employee) => (
      <RecordActions
        record={employee}
        onEdit={() => setDialog({ type: 'form', employee })}
        onToggleActive={() => setDialog({ type: 'activation', employee })}
      />
    ),
  };

  return (
    <Page
      title="Employees"
      subtitle="Staff and administrators"
      actions={
        <>
          <SearchInput placeholder="Name, e-mail or centre" search={search} />
          <Button leftSection={<Icon name="add" />} onClick={() => setDialog({ type: 'form' })}>
            Add employee
          </Button>
        </>
      }
    >
      <DataTable
        rowsLabel="employees"
        columns={[...COLUMNS, actionsColumn]}
        pagedRows={pagedRows}
        search={search}
        emptyState={{
          icon: 'badge',
          title: 'No employees yet',
          description:
            'Add the people who work at your centres, so that they can sign in to the app.',
        }}
      />
      {dialog?.type === 'form' && (
        <EmployeeDialog
          employee={dialog.employee}
          onCreated={(employee) => setDialog({ type: 'password', employee })}
          onClose={closeDialog}
        />
      )}
      {dialog?.type === 'password' && (
        <TemporaryPasswordDialog employee={dialog.employee} onClose={closeDialog} />
      )}
      {dialog?.type === 'activation' && (
        <ActivationDialog
          record={dialog.employee}
          deactivationEffect="They will be signed out at once and will not be able to sign in. Their name stays on the jobs that they worked on."
          reactivationEffect="They will be able to sign in again with their existing password."
          setActive={(isActive) =>
            updateEmployee(client, dialog.employee.id, { is_active: isActive })
          }
          onClose={closeDialog}
        />
      )}
    </Page>
  );
}

function EmployeeStatusChip({ employee }: { employee: Employee }) {
  const expiresAt = employee.temporary_password_expires_at;
  if (!employee.is_active) return <Chip tone="neutral">Deactivated</Chip>;
  if (!expiresAt) return <Chip tone="success">Active</Chip>;
  if (isPast(expiresAt)) return <Chip tone="danger">Password expired</Chip>;
  return <Chip tone="warning">Not signed in</Chip>;
}
