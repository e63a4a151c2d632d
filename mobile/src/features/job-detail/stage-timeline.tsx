import type { JobDetail, JobStatus } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import { formatTimestamp, joinDetails } from '@/lib/format';
import { colors, radii, spacing } from '@/theme';

import { getEventDetails, getEventTitle, getUpcomingStages } from './job-events';

type StepState = 'done' | 'current' | 'stopped' | 'upcoming';

interface TimelineStepProps {
  state: StepState;
  title: string;
  caption?: string;
  details?: string;
  isLast: boolean;
}

const MARKER_SIZE = 24;

function getLatestStepState(status: JobStatus): StepState {
  if (status === 'Rejected' || status === 'Cancelled') return 'stopped';
  return status === 'Delivered' || status === 'Closed' ? 'done' : 'current';
}

export function StageTimeline({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation(['job-detail', 'common']);
  const upcomingStages = getUpcomingStages(job.status);
  const latestEvent = job.events.at(-1);

  return (
    <Card title={t('timeline.title')}>
      <View>
        {job.events.map((event) => (
          <TimelineStep
            key={event.id}
            state={event === latestEvent ? getLatestStepState(job.status) : 'done'}
            title={getEventTitle(job, event)}
            caption={joinDetails(formatTimestamp(event.occurred_at), event.actor_name)}
            details={getEventDetails(job, event)}
            isLast={event === latestEvent && upcomingStages.length === 0}
          />
        ))}
        {upcomingStages.map((stage) => (
          <TimelineStep
            key={stage}
            state="upcoming"
            title={t(`common:status.${stage}`)}
            isLast={stage === upcomingStages.at(-1)}
          />
        ))}
      </View>
    </Card>
  );
}

function TimelineStep({ state, title, caption, details, isLast }: TimelineStepProps) {
  const { t } = useTranslation('job-detail');
  const label = [title, t(`timeline.state.${state}`), caption, details].filter(Boolean).join(', ');

  return (
    <View accessible aria-label={label} style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.marker, markerStyles[state]]}>
          {state === 'done' && <Icon name="check" size={14} color="onPrimary" />}
          {state === 'stopped' && <Icon name="close" size={14} color="onPrimary" />}
        </View>
        {!isLast && <View style={[styles.connector, state === 'done' && styles.doneConnector]} />}
      </View>
      <View style={[styles.content, !isLast && styles.contentGap]}>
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
  content: { flex: 1, paddingTop: 2 },
  contentGap: { paddingBottom: spacing.md },
  details: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceSubtle,
  },
});
