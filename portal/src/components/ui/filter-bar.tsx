import { Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';

import type { FilterState } from '@/hooks/use-url-filters';

interface FilterBarProps {
  filters: FilterState;
  children: ReactNode;
}

export function FilterBar({ filters, children }: FilterBarProps): ReactNode {
  return (
    <Group gap="xs">
      {children}
      {filters.isActive && (
        <Button variant="transparent" px="xs" onClick={filters.clear}>
          Reset
        </Button>
      )}
    </Group>
  );
}
