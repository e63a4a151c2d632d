import type { ReactElement } from 'react';

import { useEditableDraftIds, useQueuedJobs } from '@/stores/submission-queue-context';

import { DraftJobCard } from './draft-job-card';
import { QueuedJobCard } from './queued-job-card';
import { Column } from './ui';

/** The jobs that exist only on this phone: queued ones in sending order, then drafts. */
export function QueuedJobCards(): ReactElement | null {
  const queuedJobs = useQueuedJobs();
  const draftIds = useEditableDraftIds() ?? [];
  if (queuedJobs.length + draftIds.length === 0) return null;

  return (
    <Column>
      {queuedJobs.map((item) => (
        <QueuedJobCard key={item.id} item={item} />
      ))}
      {draftIds.map((draftId) => (
        <DraftJobCard key={draftId} draftId={draftId} />
      ))}
    </Column>
  );
}
