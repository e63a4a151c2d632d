import { Button } from '@mantine/core';
import {
  listEmployees,
  resetEmployeePassword,
  updateEmployee,
  type CreatedEmployee,
  type Employee,
} from '@sootline/api-client';
import { isPast } from 'date-fns';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { useLocation } from 'react-router';
import { z } from 'zod';

import { ActivationDialog } from '@/components/activation-dialog';
import { CentreFilter } from '@/components/centre-filter';
import { RecordActions } from '@/components/record-actions';
import { CaptionedText } from '@/components/ui/captioned-text';
import { Chip } from '@/components/ui/chip';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { DataTable } from '@/components/ui/data-table';
import { PhoneLink } from '@/components/ui/details';
import { FilterBar } from '@/components/ui/filter-bar';
import { FilterSelect } from '@/components/ui/filter-select';
import { Icon } from '@/components/ui/icon';
import { Page } from '@/components/ui/page';
import { SearchInput } from '@/components/ui/search-input';
import type { Column } from '@/components/ui/table';
import { useAddDialog } from '@/hooks/use-add-dialog';
import { usePagedRows } from '@/hooks/use-paged-rows';
import { useSearch } from '@/hooks/use-search';
import { useUrlFilters } from '@/hooks/use-url-filters';
import { NO_VALUE } from '@/lib/format';
import { EMPLOYEE_ROLES, ROLE_LABELS } from '@/lib/labels';
import type { AddEmployeeState } from '@/lib/paths';
import { useApiClient } from '@/stores/api-context';

import { TemporaryPasswordDialog } from './temporary-password-dialog';

const EmployeeDialog = lazy(() => import('./employee-dialog'));

type OpenDialog =
  | { type: 'edit' | 'activation' | 'reset'; employee: Employee }
  | { type: 'password'; employee: CreatedEmployee };

const FILTER_SCHEMAS = {
  role: z.enum(EMPLOYEE_ROLES),
  centre_id: z.guid(),
  is_active: z.stringbool(),
};

const ROLE_OPTIONS = Object.fromEntries(EMPLOYEE_ROLES.map((role) => [role, ROLE_LABELS[role]]));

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
    header: 'Phone',
    width: 150,
    isWideOnly: true,
    renderCell: ({ phone }) => (phone ? <PhoneLink phone={phone} /> : NO_VALUE),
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
  const addDialog = useAddDialog();
  const linkState: AddEmployeeState | null = useLocation().state;
  const [dialog, setDialog] = useState<OpenDialog>();
  const closeDialog = () => setDialog(undefined);
  const showPassword = (employee: CreatedEmployee) => setDialog({ type: 'password', employee });
  const filters = useUrlFilters(FILTER_SCHEMAS);
  const query = { ...filters.values, search: search.term };
  const pagedRows = usePagedRows(['employees', query], (cursor) =>
    listEmployees(client, { ...query, cursor }),
  );

  const actionsColumn: Column<Employee> = {
    header: 'Actions',
    isHeaderHidden: true,
    width: 140,
    renderCell: (employee) => (
      <RecordActions
        record={employee}
        onEdit={() => setDialog({ type: 'edit', employee })}
        otherActions={[
          {
            label: 'Reset password',
            icon: 'key',
            onClick: () => setDialog({ type: 'reset', employee }),
          },
        ]}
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
          <SearchInput placeholder="Name, e-mail, phone, centre" search={search} />
          <Button leftSection={<Icon name="add" />} onClick={addDialog.open}>
            Add employee
          </Button>
        </>
      }
    >
      <FilterBar filters={filters}>
        <FilterSelect
          label="Show role"
          options={{ '': 'All roles', ...ROLE_OPTIONS }}
          value={query.role}
          onChange={(value) => filters.setValue('role', value)}
        />
        <CentreFilter
          centreId={query.centre_id}
          onChange={(value) => filters.setValue('centre_id', value)}
        />
        <FilterSelect
          label="Show status"
          options={{ '': 'Any status', true: 'Active', false: 'Deactivated' }}
          value={query.is_active?.toString()}
          onChange={(value) => filters.setValue('is_active', value)}
        />
      </FilterBar>
      <DataTable
        rowsLabel="employees"
        columns={[...COLUMNS, actionsColumn]}
        pagedRows={pagedRows}
        search={search}
        filters={filters}
        emptyState={{
          icon: 'badge',
          title: 'No employees yet',
          description:
            'Add the people who work at your centres, so that they can sign in to the app.',
        }}
      />
      <Suspense>
        {addDialog.isOpen && (
          <EmployeeDialog
            defaultCentre={linkState?.centre}
            onCreated={showPassword}
            onClose={addDialog.close}
          />
        )}
        {dialog?.type === 'edit' && (
          <EmployeeDialog employee={dialog.employee} onClose={closeDialog} />
        )}
      </Suspense>
      {dialog?.type === 'reset' && (
        <ConfirmDialog
          title={`Reset the password of ${dialog.employee.name}?`}
          confirmLabel="Reset password"
          isDestructive
          send={() => resetEmployeePassword(client, dialog.employee.id)}
          onSuccess={showPassword}
          onClose={closeDialog}
        >
          Their password stops working and they are signed out at once. You get a temporary password
          to pass on.
        </ConfirmDialog>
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
