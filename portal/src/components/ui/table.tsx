import { Skeleton, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link, useLocation } from 'react-router';

import classes from './table.module.css';

const SKELETON_ROW_COUNT = 5;

export interface Column<Row> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  width?: number | string;
  isHeaderHidden?: boolean;
  /** Leaves the column out of a narrow window. */
  isWideOnly?: boolean;
  /** A control that is shown in place of the header's text. */
  headerControl?: ReactNode;
}

export interface TableProps<Row> {
  /** The plural noun for the rows, in lower case: "centres". */
  rowsLabel: string;
  columns: Column<Row>[];
  /** Undefined shows a skeleton. */
  rows: Row[] | undefined;
  isBusy?: boolean;
  isCompact?: boolean;
  selectedId?: string;
  onSelect?: (rowId: string) => void;
  /** Makes each row a link. */
  getRowPath?: (row: Row) => string;
}

export function Table<Row extends { id: string | number }>(props: TableProps<Row>): ReactNode {
  const { rowsLabel, columns, rows, isBusy, isCompact, selectedId, onSelect, getRowPath } = props;
  const { pathname, search } = useLocation();
  const mainColumn = columns.find((column) => !column.headerControl);

  function renderMainCell(row: Row, content: ReactNode) {
    if (getRowPath) {
      return (
        <Link to={getRowPath(row)} state={{ pathname, search }} className={classes.rowControl}>
          {content}
        </Link>
      );
    }
    return onSelect ? (
      <button type="button" className={classes.rowControl} onClick={() => onSelect(String(row.id))}>
        {content}
      </button>
    ) : (
      content
    );
  }

  return (
    <div className={classes.scrollArea}>
      <table
        className={classes.table}
        aria-label={rowsLabel}
        aria-busy={!rows || Boolean(isBusy)}
        data-compact={isCompact}
      >
        <thead>
          <tr>
            {columns.map(({ header, width, isHeaderHidden, isWideOnly, headerControl }) => (
              <th key={header} scope="col" data-wide-only={isWideOnly} style={{ width }}>
                {headerControl ??
                  (isHeaderHidden ? <VisuallyHidden>{header}</VisuallyHidden> : header)}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {!rows && <SkeletonRows columns={columns} />}
          {rows?.map((row) => (
            <tr key={row.id} aria-current={row.id === selectedId || undefined}>
              {columns.map((column) => (
                <td key={column.header} data-wide-only={column.isWideOnly}>
                  {column === mainColumn
                    ? renderMainCell(row, column.renderCell(row))
                    : column.renderCell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

function SkeletonRows<Row>({ columns }: { columns: Column<Row>[] }) {
  return Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
    <tr key={rowIndex}>
      {columns.map(({ header, isWideOnly, isHeaderHidden, headerControl }) => (
        <td key={header} data-wide-only={isWideOnly}>
          {!isHeaderHidden && !headerControl && <Skeleton h={14} w="70%" />}
        </td>
      ))}
    </tr>
  ));
}
