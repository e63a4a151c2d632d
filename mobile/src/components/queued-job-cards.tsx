import type { ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useCurrentUser } from '@/hooks/use-current-user';
import { useEditableDraftIds, useQueuedJobs } from '@/stores/submission-queue-context';
import { spacing } from '@/theme';

import { DraftJobCard } from './draft-job-card';
import { QueuedJobCard } from './queued-job-card';
import { Column } from './ui';

/** The jobs that exist only on this phone: queued ones in sending order, then drafts. */
export function QueuedJobCards(): ReactElement | null {
  const queuedJobs = useQueuedJobs();
  const draftIds = useEditableDraftIds() ?? [];
  // New Job is closed to an organisation that has lost its approval.
  const canEdit = useCurrentUser().organisation?.status === 'Approved';
  if (queuedJobs.length + draftIds.length === 0) return null;

  return (
    <Column style={{ paddingBottom: spacing.md }}>
      {queuedJobs.map((item) => (
        <Animated.View key={item.id} entering={FadeIn}>
          <QueuedJobCard item={item} canEdit={canEdit} />
        </Animated.View>
      ))}
      {draftIds.map((draftId) => (
        <DraftJobCard key={draftId} draftId={draftId} canEdit={canEdit} />
      ))}
    </Column>
  );
}
