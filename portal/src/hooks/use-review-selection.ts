import { useMediaQuery } from '@mantine/hooks';
import { useState } from 'react';

const SIDE_PANEL_QUERY = '(min-width: 1100px)';

export interface ReviewSelection<Row> {
  selectedRow: Row | undefined;
  /** True when the panel fits beside the list; otherwise it opens as a drawer. */
  hasSidePanel: boolean;
  selectRow: (rowId: string) => void;
  /** Select the row `offset` rows away, if there is one. */
  moveSelection: (offset: number) => void;
  clearSelection: () => void;
}

/**
 * Track the row under review. When it leaves the list, the row that followed it is selected.
 * A side panel always shows a row, by default the first.
 */
export function useReviewSelection<Row extends { id: string }>(
  rows: Row[] = [],
): ReviewSelection<Row> {
  const hasSidePanel = useMediaQuery(SIDE_PANEL_QUERY, false, { getInitialValueInEffect: false });
  const [storedIds, setStoredIds] = useState<{ selected?: string; next?: string }>({});
  const findRow = (rowId?: string) => rows.find((row) => row.id === rowId);
  const selectedRow =
    findRow(storedIds.selected) ?? findRow(storedIds.next) ?? (hasSidePanel ? rows[0] : undefined);
  const getAdjacentRow = (offset: number) =>
    selectedRow && rows[rows.indexOf(selectedRow) + offset];

  // Storing the default keeps a refresh that reorders the list from swapping the row under review.
  const nextId = getAdjacentRow(1)?.id;
  if (selectedRow?.id !== storedIds.selected || nextId !== storedIds.next) {
    setStoredIds({ selected: selectedRow?.id, next: nextId });
  }

  return {
    selectedRow,
    hasSidePanel,
    selectRow: (rowId) => setStoredIds({ selected: rowId }),
    moveSelection: (offset) => {
      const row = getAdjacentRow(offset);
      if (row) setStoredIds({ selected: row.id });
    },
    clearSelection: () => setStoredIds({}),
  };
}
