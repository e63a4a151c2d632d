import { Box, Button, Center, Skeleton, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';

import type { PagedRows } from '@/hooks/use-paged-rows';
import type { Search } from '@/hooks/use-search';
import { getErrorMessage } from '@/lib/error-messages';

import { Card } from './card';
import classes from './data-table.module.css';
import { ErrorState } from './error-state';
import { MessageState, type MessageStateProps } from './message-state';
import { Notice } from './notice';

const SKELETON_ROW_COUNT = 5;

export interface Column<Row> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  width?: number | string;
  isHeaderHidden?: boolean;
}

interface DataTableProps<Row> {
  /** The plural noun for the rows, in lower case: "centres". */
  rowsLabel: string;
  columns: Column<Row>[];
  pagedRows: PagedRows<Row>;
  search: Search;
  emptyState: MessageStateProps;
  selectedId?: string;
  onSelect?: (rowId: string) => void;
}

/** A server-paged table with its loading, empty, no-match and failed states. */
export function DataTable<Row extends { id: string }>(props: DataTableProps<Row>): ReactNode {
  const { rowsLabel, pagedRows } = props;
  const { rows, error, hasNextPage, isFetchingNextPage, fetchNextPage, retry } = pagedRows;

  return (
    <Card p="xs">
      {rows && error && (
        <Notice
          tone="warning"
          title={`These ${rowsLabel} may be out of date`}
          action={
            <Button variant="default" size="xs" onClick={retry}>
              Retry
            </Button>
          }
        >
          {getErrorMessage(error)}
        </Notice>
      )}
      <TableContent {...props} />
      {hasNextPage && (
        <Center p="sm" className={classes.footer}>
          <Button variant="default" loading={isFetchingNextPage} onClick={fetchNextPage}>
            Show more
          </Button>
        </Center>
      )}
    </Card>
  );
}

function TableContent<Row extends { id: string }>(props: DataTableProps<Row>) {
  const { rowsLabel, columns, pagedRows, search, emptyState, selectedId, onSelect } = props;
  const { rows, error, isStale, retry } = pagedRows;

  if (!rows && error) {
    return <ErrorState title={`Could not load the ${rowsLabel}`} error={error} onRetry={retry} />;
  }
  if (rows?.length === 0) {
    return search.term ? (
      <MessageState
        icon="searchOff"
        title={`No ${rowsLabel} match`}
        description={`Nothing here matches “${search.term}”. Check the spelling, or try part of it.`}
        action={
          <Button variant="default" onClick={() => search.setText('')}>
            Clear search
          </Button>
        }
      />
    ) : (
      <MessageState {...emptyState} />
    );
  }
  return (
    <Box className={classes.scrollArea}>
      <table className={classes.table} aria-label={rowsLabel} aria-busy={!rows || isStale}>
        <thead>
          <tr>
            {columns.map(({ header, width, isHeaderHidden }) => (
              <th key={header} scope="col" style={{ width }}>
                {isHeaderHidden ? <VisuallyHidden>{header}</VisuallyHidden> : header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {!rows && <SkeletonRows columns={columns} />}
          {rows?.map((row) => (
            <tr
              key={row.id}
              aria-current={row.id === selectedId || undefined}
              data-selectable={onSelect ? true : undefined}
              onClick={() => onSelect?.(row.id)}
            >
              {columns.map(({ header, renderCell }, columnIndex) => (
                <td key={header}>
                  {/* The button gives the keyboard a target; its click bubbles to the row. */}
                  {onSelect && columnIndex === 0 ? (
                    <button type="button" className={classes.rowButton}>
                      {renderCell(row)}
                    </button>
                  ) : (
                    renderCell(row)
                  )}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </Box>
  );
}

function SkeletonRows<Row>({ columns }: { columns: Column<Row>[] }) {
  return Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
    <tr key={rowIndex}>
      {columns.map(({ header }) => (
        <td key={header}>
          <Skeleton h={14} w="70%" />
        </td>
      ))}
    </tr>
  ));
}
