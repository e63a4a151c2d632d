import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import { formatTimestamp } from '@/lib/format';
import { colors, radii, spacing } from '@/theme';

const MARKER_SIZE = 24;

interface StepProps {
  state: 'done' | 'current' | 'upcoming';
  title: string;
  detail?: string;
}

function Step({ state, title, detail }: StepProps): ReactElement {
  return (
    <View accessible style={styles.step}>
      <View style={styles.track}>
        <View style={[styles.marker, styles[state]]}>
          {state === 'done' && <Icon name="check" size={16} color="onPrimary" />}
        </View>
        {state !== 'upcoming' && <View style={[styles.line, state === 'done' && styles.done]} />}
      </View>
      <View style={[styles.text, state !== 'upcoming' && styles.spacedText]}>
        <Text variant="label" color={state === 'upcoming' ? 'textSecondary' : 'text'}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

export function ApprovalSteps({ registeredAt }: { registeredAt: string }): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'approval.steps' });

  return (
    <Card>
      <View>
        <Step state="done" title={t('registered')} detail={formatTimestamp(registeredAt)} />
        <Step state="current" title={t('review')} detail={t('reviewDetail')} />
        <Step state="upcoming" title={t('ready')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  done: { backgroundColor: colors.primary },
  current: {
    backgroundColor: colors.accent,
    outlineWidth: 3,
    outlineStyle: 'solid',
    outlineColor: colors.accentSoft,
  },
  upcoming: { borderWidth: 2, borderColor: colors.controlBorder },
  text: { flex: 1, paddingTop: 2 },
  spacedText: { paddingBottom: spacing.md },
});
