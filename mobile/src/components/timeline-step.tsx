import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, useFontScale } from '@/components/ui';
import { colors, radii, spacing, typography } from '@/theme';

export type StepState = 'done' | 'current' | 'stopped' | 'upcoming';

interface TimelineStepProps {
  state: StepState;
  title: string;
  caption?: string;
  details?: string;
  isLast?: boolean;
  /** Photos and buttons. A screen reader reaches them apart from the step's text. */
  children?: ReactNode;
}

const MARKER_SIZE = 24;

export function TimelineStep({
  state,
  title,
  caption,
  details,
  isLast = false,
  children,
}: TimelineStepProps): ReactNode {
  const { t } = useTranslation('job');
  const label = [title, t(`stepState.${state}`), caption, details].filter(Boolean).join(', ');
  // Keeps the marker level with the title's first line as the text grows.
  const railOffset = ((useFontScale() - 1) * typography.label.lineHeight) / 2;

  return (
    <View style={styles.step}>
      <View style={[styles.rail, { top: railOffset }]}>
        <View style={[styles.marker, markerStyles[state]]}>
          {state === 'done' && <Icon name="check" size={14} color="onPrimary" />}
          {state === 'stopped' && <Icon name="close" size={14} color="onPrimary" />}
        </View>
        {!isLast && <View style={[styles.connector, state === 'done' && styles.doneConnector]} />}
      </View>
      <View style={[styles.content, !isLast && styles.contentGap]}>
        <View accessible aria-label={label}>
          <Text variant="label" color={state === 'upcoming' ? 'textSecondary' : 'text'}>
            {title}
          </Text>
          {caption !== undefined && (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          )}
          {Boolean(details) && (
            <View style={styles.details}>
              <Text variant="detail">{details}</Text>
            </View>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const markerStyles = StyleSheet.create({
  done: { backgroundColor: colors.primary },
  current: {
    backgroundColor: colors.accent,
    outlineWidth: 3,
    outlineStyle: 'solid',
    outlineColor: colors.accentSoft,
  },
  stopped: { backgroundColor: colors.danger },
  upcoming: { borderWidth: 2, borderColor: colors.controlBorder },
});

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  doneConnector: { backgroundColor: colors.primary },
  content: { flex: 1, gap: spacing.sm, paddingTop: 2 },
  contentGap: { paddingBottom: spacing.md },
  details: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceSubtle,
  },
});
