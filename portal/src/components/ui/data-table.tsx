import { Box, Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';

import type { PagedRows } from '@/hooks/use-paged-rows';
import type { Search } from '@/hooks/use-search';
import type { FilterState } from '@/hooks/use-url-filters';

import { Card } from './card';
import { ErrorState } from './error-state';
import { LinkButton } from './link-button';
import { MessageState, type MessageStateProps } from './message-state';
import { NextPageButton } from './next-page-button';
import { Table, type TableProps } from './table';
import classes from './table.module.css';

interface DataTableProps<Row> extends Omit<TableProps<Row>, 'rows' | 'isBusy'> {
  pagedRows: PagedRows<Row>;
  search?: Search;
  filters?: FilterState;
  /** Where to repeat a search that finds nothing, if this table lists only some of the records. */
  widerSearch?: { label: string; path: string };
  emptyState: MessageStateProps;
}

/** A server-paged table with its loading, empty, no-match and failed states. */
export function DataTable<Row extends { id: string | number }>(
  props: DataTableProps<Row>,
): ReactNode {
  return (
    <Card p="xs">
      <TableContent {...props} />
      {props.pagedRows.hasNextPage && (
        <Box p="sm" className={classes.footer}>
          <NextPageButton label="Show more" pagedRows={props.pagedRows} />
        </Box>
      )}
    </Card>
  );
}

function TableContent<Row extends { id: string | number }>(props: DataTableProps<Row>) {
  const { pagedRows, search, filters, widerSearch, emptyState, ...tableProps } = props;
  const { rowsLabel } = tableProps;
  const { rows, error, isStale, retry } = pagedRows;

  if (!rows && error) {
    return <ErrorState title={`Could not load the ${rowsLabel}`} error={error} onRetry={retry} />;
  }
  if (rows?.length !== 0) return <Table {...tableProps} rows={rows} isBusy={isStale} />;

  const renderNoMatch = (description: string, clearLabel: string, onClear: () => void) => (
    <MessageState
      icon="searchOff"
      title={`No ${rowsLabel} match`}
      description={description}
      action={
        <Group gap="xs" justify="center">
          <Button variant="default" onClick={onClear}>
            {clearLabel}
          </Button>
          {widerSearch && search?.term && (
            <LinkButton to={widerSearch.path}>{widerSearch.label}</LinkButton>
          )}
        </Group>
      }
    />
  );
  if (filters?.isActive) {
    return renderNoMatch(
      'Nothing fits all of these filters. Change one, or clear them.',
      'Clear filters',
      filters.clear,
    );
  }
  if (search?.term) {
    return renderNoMatch(
      `Nothing here matches “${search.term}”. Check the spelling, or try part of it.`,
      'Clear search',
      () => search.setText(''),
    );
  }
  return <MessageState {...emptyState} />;
}
