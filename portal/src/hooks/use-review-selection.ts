import { useMediaQuery } from '@mantine/hooks';
import { useState } from 'react';

const SIDE_PANEL_QUERY = '(min-width: 1100px)';

export interface ReviewSelection<Row> {
  selectedRow: Row | undefined;
  /** True when the panel fits beside the list; otherwise it opens as a drawer. */
  hasSidePanel: boolean;
  /** True when `selectedRow` replaced a row that left the list without this user's decision. */
  isSelectionUnexpected: boolean;
  selectRow: (rowId: string) => void;
  /** Select the row `offset` rows away, if there is one. */
  moveSelection: (offset: number) => void;
  clearSelection: () => void;
  /** Record that this user has sent a decision on `rowId`. */
  expectRemoval: (rowId: string) => void;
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
  const [decidedId, setDecidedId] = useState<string>();
  const [isSelectionUnexpected, setIsSelectionUnexpected] = useState(false);
  const findRow = (rowId?: string) => rows.find((row) => row.id === rowId);
  const selectedRow =
    findRow(storedIds.selected) ?? findRow(storedIds.next) ?? (hasSidePanel ? rows[0] : undefined);
  const getAdjacentRow = (offset: number) =>
    selectedRow && rows[rows.indexOf(selectedRow) + offset];

  // Storing the default keeps a refresh that reorders the list from swapping the row under review.
  const nextId = getAdjacentRow(1)?.id;
  if (selectedRow?.id !== storedIds.selected || nextId !== storedIds.next) {
    setStoredIds({ selected: selectedRow?.id, next: nextId });
    const isReplaced = storedIds.selected !== undefined && selectedRow?.id !== storedIds.selected;
    if (isReplaced) setIsSelectionUnexpected(storedIds.selected !== decidedId);
  }

  function selectRow(rowId: string) {
    setStoredIds({ selected: rowId });
    setIsSelectionUnexpected(false);
  }

  return {
    selectedRow,
    hasSidePanel,
    isSelectionUnexpected,
    selectRow,
    moveSelection: (offset) => {
      const row = getAdjacentRow(offset);
      if (row) selectRow(row.id);
    },
    clearSelection: () => setStoredIds({}),
    expectRemoval: setDecidedId,
  };
}
