import { Box, Drawer, Group } from '@mantine/core';
import { Fragment, type ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import type { ReviewSelection } from '@/hooks/use-review-selection';

const PANEL_WIDTH = 440;

interface ReviewLayoutProps<Row> {
  panelLabel: string;
  selection: ReviewSelection<Row>;
  renderPanel: (row: Row) => ReactNode;
  /** The list. */
  children: ReactNode;
}

/** A list with its selected row in a panel beside it, or in a drawer on a narrow window. */
export function ReviewLayout<Row extends { id: string }>(props: ReviewLayoutProps<Row>): ReactNode {
  const { panelLabel, selection, renderPanel, children } = props;
  const { selectedRow, hasSidePanel, clearSelection } = selection;
  const panel = selectedRow && <Fragment key={selectedRow.id}>{renderPanel(selectedRow)}</Fragment>;

  return (
    <Group align="flex-start" wrap="nowrap" gap={18}>
      <Box flex={1} miw={0}>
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
          <Card p="lg" pb={0} mah="calc(100dvh - 124px)" style={{ overflowY: 'auto' }}>
            {panel}
          </Card>
        </Box>
      )}
      {!hasSidePanel && (
        <Drawer
          opened={selectedRow !== undefined}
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
          closeButtonProps={{ 'aria-label': 'Close', size: 'lg' }}
        >
          {panel}
        </Drawer>
      )}
    </Group>
  );
}
