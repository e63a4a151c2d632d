import type { JobListQuery } from '@sootline/api-client';

export const jobKeys = {
  all: ['jobs'],
  lists: ['jobs', 'lists'],
  counts: ['jobs', 'lists', 'counts'],
  getList: (query: JobListQuery): readonly unknown[] => ['jobs', 'lists', 'rows', query],
  getDetail: (jobId: string): readonly unknown[] => ['jobs', 'detail', jobId],
  /** Extends the detail's key, so that invalidating a job also refetches its comments. */
  getComments: (jobId: string): readonly unknown[] => ['jobs', 'detail', jobId, 'comments'],
} as const;
