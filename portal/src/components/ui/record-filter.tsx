import { Button } from '@mantine/core';
import type { ReactNode } from 'react';

import { colors } from '@/theme/tokens';

import { Icon } from './icon';

interface RecordFilterProps {
  /** Undefined until a row supplies the record's name. */
  name: string | undefined;
  onRemove: () => void;
}

/** Shows that a link has narrowed the table to one record. Pressing it removes that filter. */
export function RecordFilter({ name = 'one record', onRemove }: RecordFilterProps): ReactNode {
  return (
    <Button
      variant="default"
      bg={colors.accentTint}
      maw="100%"
      rightSection={<Icon name="close" />}
      onClick={onRemove}
    >
      Only {name}
    </Button>
  );
}
