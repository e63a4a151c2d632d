import { Box, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { Caption } from './caption';

interface CaptionedTextProps {
  children: ReactNode;
  caption?: ReactNode;
  /** Keeps a short value, such as a ticket number or a date, on one line. */
  isSingleLine?: boolean;
}

/** A value above its secondary line, for table cells and short lists. */
export function CaptionedText({ children, caption, isSingleLine }: CaptionedTextProps): ReactNode {
  return (
    <Box miw={0} style={{ overflowWrap: 'anywhere' }}>
      <Text size="sm" fw={600} style={{ whiteSpace: isSingleLine ? 'nowrap' : undefined }}>
        {children}
      </Text>
      <Caption style={{ fontVariantNumeric: 'normal' }}>{caption}</Caption>
    </Box>
  );
}
