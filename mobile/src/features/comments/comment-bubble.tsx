import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Text } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

interface CommentBubbleProps {
  variant: 'own' | 'other' | 'queued';
  /** Shown above the text: the author and the photos. */
  header: ReactNode;
  text: string;
  /** Shown under the text: the time or the sending state. */
  children: ReactNode;
}

export function CommentBubble({ variant, header, text, children }: CommentBubbleProps): ReactNode {
  return (
    <Animated.View
      entering={variant === 'queued' ? FadeIn : undefined}
      style={[styles.bubble, variant !== 'other' && styles.trailing, styles[variant]]}
    >
      {header}
      {text !== '' && <Text selectable>{text}</Text>}
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '84%',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  trailing: { alignSelf: 'flex-end', borderTopRightRadius: spacing.xs },
  other: { alignSelf: 'flex-start', borderTopLeftRadius: spacing.xs, borderColor: colors.border },
  own: { borderColor: colors.accentSoft, backgroundColor: colors.accentSoft },
  queued: { borderStyle: 'dashed', borderColor: colors.inputBorder },
});
