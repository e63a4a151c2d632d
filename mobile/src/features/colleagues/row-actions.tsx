import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui';
import { spacing } from '@/theme';

const ICON_SIZE = 24;

/** Text buttons below a ListRow that has an icon, aligned with its title. */
export function RowActions({ children }: PropsWithChildren): ReactElement {
  return (
    <Row gap="xxl" wrap style={styles.actions}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { marginLeft: ICON_SIZE + spacing.md, marginVertical: -spacing.md },
});
