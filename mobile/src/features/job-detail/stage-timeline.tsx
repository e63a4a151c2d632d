import type { JobDetail, JobStatus } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimelineStep, type StepState } from '@/components/timeline-step';
import { Card } from '@/components/ui';
import { formatTimestamp, joinDetails } from '@/lib/format';

import { getEventDetails, getEventTitle, getUpcomingStages } from './job-events';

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
