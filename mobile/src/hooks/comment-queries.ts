import { listComments } from '@sootline/api-client';
import type { ApiClient, Comment, JobImage } from '@sootline/api-client';
import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/stores/account-context';
import { jobKeys } from '@/stores/job-keys';
import { usePollInterval } from '@/stores/live-updates-context';

function getCommentsOptions(client: ApiClient, jobId: string) {
  return infiniteQueryOptions({
    queryKey: jobKeys.getComments(jobId),
    queryFn: ({ pageParam }) => listComments(client, jobId, { cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: (data) => data.pages.flatMap((page) => page.results),
  });
}

/** `data` holds the comments of every loaded page, newest first. */
export function useComments(jobId: string): UseInfiniteQueryResult<Comment[]> {
  const options = getCommentsOptions(useApiClient(), jobId);
  return useInfiniteQuery({ ...options, refetchInterval: usePollInterval() });
}

/** Return the photos of the comments that are already loaded, oldest first. */
export function useLoadedCommentImages(jobId: string): JobImage[] {
  const options = getCommentsOptions(useApiClient(), jobId);
  const { data: comments = [] } = useInfiniteQuery({ ...options, enabled: false });
  return [...comments].reverse().flatMap((comment) => comment.images);
}
