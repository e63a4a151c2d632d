import { Box, Drawer, Group, Kbd } from '@mantine/core';
import { useEffect, useRef, useState, type KeyboardEvent, type ReactNode } from 'react';

import { DecisionListenerContext } from '@/components/decision-context';
import { Caption } from '@/components/ui/caption';
import { Card } from '@/components/ui/card';
import { DialogListenerContext } from '@/components/ui/dialog-context';
import { showErrorToast } from '@/components/ui/toast';
import type { ReviewSelection } from '@/hooks/use-review-selection';

const PANEL_WIDTH = 428;

interface ReviewLayoutProps<Row> {
  panelLabel: string;
  selection: ReviewSelection<Row>;
  renderPanel: (row: Row) => ReactNode;
  /** True when the panel has Approve and Reject, whose shortcuts are then listed. */
  hasDecisions: boolean;
  /** The list. */
  children: ReactNode;
}

/**
 * A list with its selected row in a panel beside it, or in a drawer on a narrow window.
 * While either has focus, J and K move the selection, and any other letter presses the panel's
 * button with that `aria-keyshortcuts`.
 */
export function ReviewLayout<Row extends { id: string }>(props: ReviewLayoutProps<Row>): ReactNode {
  const { panelLabel, selection, renderPanel, hasDecisions, children } = props;
  const { selectedRow, hasSidePanel, moveSelection, clearSelection } = selection;
  const { isSelectionUnexpected, selectRow, expectRemoval } = selection;
  const listRef = useRef<HTMLDivElement>(null);
  const panelRef = useRef<HTMLDivElement>(null);
  const [hasOpenDialog, setHasOpenDialog] = useState(false);
  // An open dialog keeps its row in the panel. Otherwise a live update would discard the typed
  // text, and the next keystrokes would act as shortcuts on the following row.
  const [panelRow, setPanelRow] = useState(selectedRow);
  if (panelRow !== selectedRow && !hasOpenDialog) setPanelRow(selectedRow);
  const panelRowId = panelRow?.id;
  const previousId = useRef(panelRowId);

  useEffect(() => {
    const hasMoved = previousId.current !== undefined && previousId.current !== panelRowId;
    previousId.current = panelRowId;
    if (!hasMoved) return;
    const rowButton = listRef.current?.querySelector<HTMLElement>('[aria-current] button');
    // A decision removes the focused button, and focus falls to the body.
    const { activeElement, body } = document;
    if (activeElement === body || activeElement?.closest('tbody')) {
      (hasSidePanel ? rowButton : panelRef.current)?.focus();
    }
    rowButton?.scrollIntoView({ block: 'nearest' });
  }, [panelRowId, hasSidePanel]);

  function pressButton(button: HTMLElement) {
    // The key may have been meant for the row that has just left the list.
    if (selectedRow && isSelectionUnexpected) {
      showErrorToast('The selection has changed', 'Check this row, then press the key again.');
      selectRow(selectedRow.id);
    } else {
      button.click();
    }
  }

  function handleShortcut(event: KeyboardEvent) {
    if (isFromNestedDialog(event) || event.ctrlKey || event.metaKey || event.altKey) return;
    const key = event.key.toUpperCase();
    const buttons = panelRef.current?.querySelectorAll<HTMLElement>('[aria-keyshortcuts]') ?? [];
    const button = [...buttons].find((item) => item.getAttribute('aria-keyshortcuts') === key);

    if (key === 'J') moveSelection(1);
    else if (key === 'K') moveSelection(-1);
    // A held key must not decide one item after another.
    else if (button && !event.repeat) pressButton(button);
    else return;
    event.preventDefault();
  }

  const panel = panelRow && (
    <div
      ref={panelRef}
      tabIndex={-1}
      data-autofocus
      style={{ outline: 'none' }}
      onKeyDown={handleShortcut}
    >
      <div key={panelRow.id} className="fade-in">
        <DialogListenerContext value={setHasOpenDialog}>
          <DecisionListenerContext value={() => expectRemoval(panelRow.id)}>
            {renderPanel(panelRow)}
          </DecisionListenerContext>
        </DialogListenerContext>
      </div>
    </div>
  );

  return (
    <Group align="flex-start" wrap="nowrap" gap="section">
      <Box ref={listRef} flex={1} miw={0} onKeyDown={handleShortcut}>
        {children}
      </Box>
      {hasSidePanel && panel && (
        <Box
          component="section"
          aria-label={panelLabel}
          w={PANEL_WIDTH}
          maw="44%"
          pos="sticky"
          top={20}
        >
          <Card p="lg" pb={0} mah="calc(100dvh - 140px)" style={{ overflowY: 'auto' }}>
            {panel}
          </Card>
          {hasDecisions && (
            <Caption mt="xs" ta="center">
              Select a row, then <Kbd>J</Kbd> next · <Kbd>K</Kbd> previous · <Kbd>A</Kbd> approve ·{' '}
              <Kbd>R</Kbd> reject
            </Caption>
          )}
        </Box>
      )}
      {!hasSidePanel && (
        <Drawer
          opened={panelRow !== undefined}
          onClose={clearSelection}
          // Mantine's own Escape listener would also fire for a dialog opened from the panel.
          closeOnEscape={false}
          onKeyDown={(event) => {
            const isOwnEvent = event.currentTarget.contains(event.target as Node);
            if (event.key === 'Escape' && isOwnEvent) clearSelection();
          }}
          title={panelLabel}
          position="right"
          size={PANEL_WIDTH}
          padding="lg"
          styles={{ body: { paddingBottom: 0 } }}
        >
          {panel}
        </Drawer>
      )}
    </Group>
  );
}

/** React bubbles the events of a dialog to the panel that opened it. */
function isFromNestedDialog({ target, currentTarget }: KeyboardEvent): boolean {
  const findDialog = (element: Element) => element.closest('[role=dialog]');
  return findDialog(target as Element) !== findDialog(currentTarget);
}
