import { Skeleton, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

import { Card } from './card';

const LINE_WIDTHS = ['85%', '60%', '75%'];

/** A card with a title and `lineCount` lines of text that are still loading. */
export function CardSkeleton({ lineCount }: { lineCount: number }): ReactNode {
  return (
    <Card p="lg">
      <Stack>
        <Skeleton h={18} w="40%" />
        {Array.from({ length: lineCount }, (_, index) => (
          <Skeleton key={index} h={14} w={LINE_WIDTHS[index % LINE_WIDTHS.length]} />
        ))}
      </Stack>
    </Card>
  );
}
