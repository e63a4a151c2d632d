import { Box, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { Caption } from './caption';

interface CaptionedTextProps {
  children: ReactNode;
  caption?: ReactNode;
  /** Keeps a short value, such as a ticket number or a date, on one line. */
  isSingleLine?: boolean;
  /** Cuts the value and the caption to this many lines each. The row must open the whole text. */
  lineClamp?: number;
}

/** A value above its secondary line, for table cells and short lists. */
export function CaptionedText(props: CaptionedTextProps): ReactNode {
  const { children, caption, isSingleLine, lineClamp } = props;
  return (
    // Inter's tabular figures also widen the hyphens of tickets, serials and e-mail addresses.
    <Box miw={0} style={{ overflowWrap: 'anywhere', fontVariantNumeric: 'normal' }}>
      <Text
        size="sm"
        fw={600}
        lineClamp={lineClamp}
        style={{ whiteSpace: isSingleLine ? 'nowrap' : undefined }}
      >
        {children}
      </Text>
      <Caption lineClamp={lineClamp}>{caption}</Caption>
    </Box>
  );
}
