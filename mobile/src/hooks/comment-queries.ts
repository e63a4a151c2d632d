import { listComments } from '@sootline/api-client';
import type { Comment, JobImage } from '@sootline/api-client';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/stores/account-context';
import { jobKeys } from '@/stores/query-cache/job-keys';

import { usePagedQuery } from './use-paged-query';

/** `data` is newest first. */
export function useComments(
  jobId: string,
  { isEnabled = true } = {},
): UseInfiniteQueryResult<Comment[]> {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: jobKeys.getComments(jobId),
    fetchPage: (cursor) => listComments(client, jobId, { cursor }),
    isEnabled,
  });
}

/** Return the photos of the comments that are already loaded, oldest first. */
export function useLoadedCommentImages(jobId: string): JobImage[] {
  const { data: comments = [] } = useComments(jobId, { isEnabled: false });
  return [...comments].reverse().flatMap((comment) => comment.images);
}
