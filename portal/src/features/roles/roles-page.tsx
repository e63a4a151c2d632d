import { Group, Text, Title, VisuallyHidden } from '@mantine/core';
import { listEmployees, listRoles } from '@sootline/api-client';
import type { Employee, RoleSummary } from '@sootline/api-client';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { CaptionedText } from '@/components/ui/captioned-text';
import { Card } from '@/components/ui/card';
import { DataTable } from '@/components/ui/data-table';
import { Icon } from '@/components/ui/icon';
import { Page } from '@/components/ui/page';
import { QueryContent } from '@/components/ui/query-content';
import { SegmentedFilter } from '@/components/ui/segmented-filter';
import { Table, type Column } from '@/components/ui/table';
import { usePagedRows } from '@/hooks/use-paged-rows';
import { useUrlFilters } from '@/hooks/use-url-filters';
import { EMPLOYEE_ROLES, ROLE_LABELS } from '@/lib/labels';
import { buildSearchPath } from '@/lib/paths';
import { useApiClient } from '@/stores/api-context';

const FILTER_SCHEMAS = { role: z.enum(EMPLOYEE_ROLES) };

const HOLDER_COLUMNS: Column<Employee>[] = [
  {
    header: 'Name',
    renderCell: ({ name, email }) => <CaptionedText caption={email}>{name}</CaptionedText>,
  },
  { header: 'Centre', width: '42%', renderCell: ({ centre }) => centre?.name ?? 'All centres' },
];

export default function RolesPage(): ReactNode {
  const client = useApiClient();
  const filters = useUrlFilters(FILTER_SCHEMAS);
  const { role = 'admin' } = filters.values;
  const rolesQuery = useQuery({ queryKey: ['roles'], queryFn: () => listRoles(client) });
  const holders = usePagedRows(['employees', 'holders', role], (cursor) =>
    listEmployees(client, { role, is_active: true, cursor }),
  );

  return (
    <Page title="Roles" subtitle="A change of role applies at once, without signing in again">
      <QueryContent query={rolesQuery} subject="the roles" skeleton={<CapabilityTable />}>
        {({ results }) => <CapabilityTable roles={results} />}
      </QueryContent>
      <Group justify="space-between" mt="xs">
        <Title order={2}>Who holds each role</Title>
        <SegmentedFilter
          label="Role"
          segments={EMPLOYEE_ROLES.map((value) => ({
            value,
            label: ROLE_LABELS[value],
            count: rolesQuery.data?.results.find((item) => item.role === value)?.holder_count,
          }))}
          value={role}
          onChange={(value) => filters.setValue('role', value)}
        />
      </Group>
      <DataTable
        rowsLabel="people"
        columns={HOLDER_COLUMNS}
        pagedRows={holders}
        getRowPath={({ email }) => buildSearchPath('/employees', email)}
        emptyState={{
          icon: 'shieldPerson',
          title: 'No one holds this role',
          description: 'Give it to someone under Employees.',
        }}
      />
    </Page>
  );
}

function CapabilityTable({ roles }: { roles?: RoleSummary[] }) {
  const rows = roles?.[0]?.capabilities.map(({ capability, description }) => ({
    id: capability,
    description,
    grantedRoles: roles
      .filter((role) =>
        role.capabilities.some((item) => item.capability === capability && item.is_granted),
      )
      .map(({ role }) => role),
  }));
  type Row = NonNullable<typeof rows>[number];
  const roleColumns = EMPLOYEE_ROLES.map((role): Column<Row> => ({
    header: ROLE_LABELS[role],
    width: '14%',
    renderCell: ({ grantedRoles }) => <GrantMark isGranted={grantedRoles.includes(role)} />,
  }));

  return (
    <Card p="xs">
      <Table<Row>
        rowsLabel="permissions"
        isCompact
        columns={[
          { header: 'What each role may do', renderCell: (row) => row.description },
          ...roleColumns,
        ]}
        rows={rows}
      />
    </Card>
  );
}

function GrantMark({ isGranted }: { isGranted: boolean }) {
  return (
    <Text component="span" c={isGranted ? 'primary' : 'dimmed'}>
      <Icon name={isGranted ? 'checkCircle' : 'remove'} />
      <VisuallyHidden>{isGranted ? 'Yes' : 'No'}</VisuallyHidden>
    </Text>
  );
}
