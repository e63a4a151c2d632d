import { Text } from '@mantine/core';
import { listAuditEntries } from '@sootline/api-client';
import type { AuditAction, AuditEntry, AuditSubjectType } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { PeriodFilter } from '@/components/period-filter';
import { CaptionedText } from '@/components/ui/captioned-text';
import { DataTable } from '@/components/ui/data-table';
import { FilterBar } from '@/components/ui/filter-bar';
import { FilterSelect } from '@/components/ui/filter-select';
import { Page } from '@/components/ui/page';
import { RecordFilter } from '@/components/ui/record-filter';
import { SearchInput } from '@/components/ui/search-input';
import type { Column } from '@/components/ui/table';
import { usePagedRows } from '@/hooks/use-paged-rows';
import { useSearch } from '@/hooks/use-search';
import { useUrlFilters } from '@/hooks/use-url-filters';
import { createKeySchema } from '@/lib/field-schemas';
import { formatTimestamp } from '@/lib/format';
import { ROLE_LABELS } from '@/lib/labels';
import { getDateRange, periodSchema } from '@/lib/periods';
import { useApiClient } from '@/stores/api-context';

import { describeChange } from './describe-change';

const SUBJECT_LABELS: Record<AuditSubjectType, string> = {
  organisation: 'Account',
  oem_user: 'Customer',
  invitation: 'Invitation',
  centre: 'Centre',
  employee: 'Employee',
};

const ACTION_LABELS: Record<AuditAction, string> = {
  create: 'added',
  update: 'changed',
  delete: 'removed',
};

const FIELD_LABELS = {
  role: 'Role changes',
  status: 'Account decisions',
  is_active: 'Activations',
  password: 'Password changes',
};

const FILTER_SCHEMAS = {
  subject_type: createKeySchema(SUBJECT_LABELS),
  subject_id: z.guid(),
  changed_field: createKeySchema(FIELD_LABELS),
  period: periodSchema,
};

const COLUMNS: Column<AuditEntry>[] = [
  { header: 'When', width: '15%', renderCell: (entry) => formatTimestamp(entry.occurred_at) },
  {
    header: 'Who',
    width: '19%',
    renderCell: ({ actor }) => (
      <CaptionedText caption={actor && ROLE_LABELS[actor.role]}>
        {actor?.name ?? 'System'}
      </CaptionedText>
    ),
  },
  {
    header: 'What',
    width: '26%',
    renderCell: ({ subject_name, subject_type, action }) => (
      <CaptionedText caption={`${SUBJECT_LABELS[subject_type]} ${ACTION_LABELS[action]}`}>
        {subject_name}
      </CaptionedText>
    ),
  },
  { header: 'Details', renderCell: (entry) => <ChangeList entry={entry} /> },
];

export default function AuditLogPage(): ReactNode {
  const client = useApiClient();
  const search = useSearch();
  const filters = useUrlFilters(FILTER_SCHEMAS);
  const { period, ...criteria } = filters.values;
  const query = { ...criteria, ...getDateRange(period), search: search.term };
  const pagedRows = usePagedRows(['audit-entries', query], (cursor) =>
    listAuditEntries(client, { ...query, cursor }),
  );

  return (
    <Page
      title="Audit log"
      subtitle="Who changed what, newest first"
      actions={<SearchInput placeholder="Person, company or centre" search={search} />}
    >
      <FilterBar filters={filters}>
        <FilterSelect
          label="Kind of record"
          options={{ '': 'All records', ...SUBJECT_LABELS }}
          value={criteria.subject_type}
          onChange={(value) => filters.setValue('subject_type', value)}
        />
        <FilterSelect
          label="Kind of change"
          options={{ '': 'All changes', ...FIELD_LABELS }}
          value={criteria.changed_field}
          onChange={(value) => filters.setValue('changed_field', value)}
        />
        <PeriodFilter
          label="Period"
          period={period}
          onChange={(value) => filters.setValue('period', value)}
        />
        {criteria.subject_id && (
          <RecordFilter
            name={pagedRows.rows?.[0]?.subject_name}
            onRemove={() => filters.setValue('subject_id', '')}
          />
        )}
      </FilterBar>
      <DataTable
        rowsLabel="changes"
        columns={COLUMNS}
        pagedRows={pagedRows}
        search={search}
        filters={filters}
        emptyState={{
          icon: 'history',
          title: 'No changes yet',
          description: 'Each change to an account, centre, employee or role is recorded here.',
        }}
      />
    </Page>
  );
}

function ChangeList({ entry: { changes, action } }: { entry: AuditEntry }) {
  const isUpdate = action === 'update';
  return changes.map((change) => (
    <Text
      key={change.field}
      // A new record lists every field, so those share lines.
      display={isUpdate ? 'block' : 'inline-block'}
      size={isUpdate ? 'sm' : 'xs'}
      mr="xs"
      style={{ overflowWrap: 'anywhere', fontVariantNumeric: 'normal' }}
    >
      <Text span inherit c="dimmed">
        {change.field_label}:
      </Text>{' '}
      {describeChange(change, action)}
    </Text>
  ));
}
