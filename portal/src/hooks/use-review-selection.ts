import { useMediaQuery } from '@mantine/hooks';
import { useState } from 'react';

const SIDE_PANEL_QUERY = '(min-width: 1100px)';

export interface ReviewSelection<Row> {
  selectedRow: Row | undefined;
  /** True when the panel fits beside the list; otherwise it opens as a drawer. */
  hasSidePanel: boolean;
  selectRow: (rowId: string) => void;
  clearSelection: () => void;
}

/** Track the row under review. A side panel always shows a row, by default the first. */
export function useReviewSelection<Row extends { id: string }>(
  rows: Row[] | undefined,
): ReviewSelection<Row> {
  const hasSidePanel = useMediaQuery(SIDE_PANEL_QUERY, false, { getInitialValueInEffect: false });
  const [selectedId, setSelectedId] = useState<string>();
  const defaultRow = hasSidePanel ? rows?.[0] : undefined;
  const selectedRow = rows?.find((row) => row.id === selectedId) ?? defaultRow;

  // Storing the default keeps a refresh that reorders the list from swapping the row under review.
  if (selectedRow?.id !== selectedId) setSelectedId(selectedRow?.id);

  return {
    selectedRow,
    hasSidePanel,
    selectRow: setSelectedId,
    clearSelection: () => setSelectedId(undefined),
  };
}
