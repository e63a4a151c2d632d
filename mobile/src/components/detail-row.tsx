import type { ReactElement } from 'react';

import { Row, Text } from '@/components/ui';

/** A label and its value, which a screen reader reads as one item. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row accessible justify="space-between" gap="lg" wrap>
      <Text variant="detail" color="textSecondary">
        {label}
      </Text>
      <Text variant="label" isTabular selectable>
        {value}
      </Text>
    </Row>
  );
}
