import type { JobDetail } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoGrid } from '@/components/photo-grid';
import { Card, Notice } from '@/components/ui';
import { formatTimestamp } from '@/lib/format';
import { getEventImages } from '@/lib/job-images';

import { findExplainingEvent, getEventDetails, getEventTitle } from './job-events';

/** Repeats, above the fold, the reason why a job left the usual flow. */
export function EventNotice({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation('job-detail');
  const event = findExplainingEvent(job);
  if (!event) return null;
  // The headline already names these two statuses.
  const hasEnded = job.status === 'Rejected' || job.status === 'Cancelled';
  const images = getEventImages(job, event);

  return (
    <>
      <Notice
        tone={event.action === 'transfer' ? 'info' : 'warning'}
        title={
          hasEnded ? t('event.reasonFrom', { name: event.actor_name }) : getEventTitle(job, event)
        }
        message={getEventDetails(job, event) || formatTimestamp(event.occurred_at)}
      />
      {images.length > 0 && (
        <Card title={t('photos.issueTitle')}>
          <PhotoGrid jobId={job.id} images={images} />
        </Card>
      )}
    </>
  );
}
