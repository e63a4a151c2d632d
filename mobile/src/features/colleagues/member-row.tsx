import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/account/avatar';
import { Row, Text, useIsLargeText } from '@/components/ui';
import { spacing } from '@/theme';

interface MemberRowProps {
  /** The source of the avatar's initials. An invited address has no name yet. */
  name?: string;
  title: string;
  badge?: ReactNode;
  /** Text buttons, shown below `children`. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A colleague or an invited address. At large text sizes the avatar gives its width to the text. */
export function MemberRow({
  name = '',
  title,
  badge,
  actions,
  children,
}: MemberRowProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <Row gap="md" style={styles.row}>
      {!isLargeText && <Avatar name={name} size="small" />}
      <View style={styles.content}>
        <View accessible style={styles.details}>
          <Row justify="space-between" wrap={isLargeText}>
            <Text variant="label">{title}</Text>
            {badge}
          </Row>
          {children}
        </View>
        {Boolean(actions) && (
          <Row gap="xxl" wrap style={styles.actions}>
            {actions}
          </Row>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  content: { flex: 1 },
  details: { gap: 2 },
  // The buttons' touch targets reach into the gap below the row.
  actions: { rowGap: 0, marginBottom: -spacing.md },
});
