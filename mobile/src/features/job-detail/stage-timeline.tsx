import type { JobDetail, JobStatus, StageEvent } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { PhotoGrid } from '@/components/photo-grid';
import { TimelineStep, type StepState } from '@/components/timeline-step';
import { Button, Card } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatTimestamp, joinDetails } from '@/lib/format';
import { getEventImages } from '@/lib/job-images';
import { listUpcomingStages } from '@/lib/job-stages';
import { spacing } from '@/theme';

import { getEventTitle, getTimelineDetails } from './job-events';

function getLatestStepState(status: JobStatus): StepState {
  if (status === 'Rejected' || status === 'Cancelled') return 'stopped';
  return status === 'Delivered' || status === 'Closed' ? 'done' : 'current';
}

export function StageTimeline({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation(['job-detail', 'common']);
  const upcomingStages = listUpcomingStages(job.status);
  const latestEvent = job.events.at(-1);
  // Only an event that arrives while the timeline is shown fades in.
  const [initialEventCount] = useState(job.events.length);

  return (
    <Card title={t('timeline.title')}>
      <View>
        {job.events.map((event, index) => {
          const images = getEventImages(job, event);
          return (
            <Animated.View key={event.id} entering={index < initialEventCount ? undefined : FadeIn}>
              <TimelineStep
                state={event === latestEvent ? getLatestStepState(job.status) : 'done'}
                title={getEventTitle(job, event)}
                caption={joinDetails(formatTimestamp(event.occurred_at), event.actor_name)}
                details={getTimelineDetails(job, event)}
                isLast={event === latestEvent && upcomingStages.length === 0}
              >
                {images.length > 0 && <PhotoGrid jobId={job.id} images={images} />}
                {event.can_edit_shipment && <ShipmentEditButton job={job} event={event} />}
              </TimelineStep>
            </Animated.View>
          );
        })}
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

function ShipmentEditButton({ job, event }: { job: JobDetail; event: StageEvent }) {
  const { t } = useTranslation(['job-detail', 'common']);
  const router = useRouter();
  const isOnline = useIsOnline();
  const label = t(event.shipment ? 'shipment.correct' : 'shipment.add');

  return (
    <Button
      label={label}
      accessibilityLabel={t('shipment.buttonLabel', {
        label,
        stage: t(`common:status.${event.to_status}`),
      })}
      variant="text"
      isDisabled={!isOnline}
      onPress={() => router.push(`/jobs/${job.id}/shipment?eventId=${event.id}`)}
      style={styles.editButton}
    />
  );
}

const styles = StyleSheet.create({
  editButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
