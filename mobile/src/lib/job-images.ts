import type { JobDetail, JobFilter, JobImage, StageEvent } from '@sootline/api-client';
import type { Href } from 'expo-router';

export function getImagesOfKind(job: JobDetail, kind: JobImage['kind']): JobImage[] {
  return job.images.filter((image) => image.kind === kind);
}

/** Return the after images of the round whose values `filter` carries. */
export function getAfterImages(
  job: JobDetail,
  filter: Pick<JobFilter, 'id' | 'round_number'>,
): JobImage[] {
  return getImagesOfKind(job, 'after').filter(
    (image) => image.filter_id === filter.id && image.round_number === filter.round_number,
  );
}

export function getEventImages(job: JobDetail, event: StageEvent): JobImage[] {
  return job.images.filter((image) => image.event_id === event.id);
}

export function getPhotoViewerHref(jobId: string, image: JobImage): Href {
  return `/jobs/${jobId}/photos?imageId=${image.id}`;
}
