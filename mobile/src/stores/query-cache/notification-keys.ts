export const notificationKeys = {
  all: ['notifications'],
  list: ['notifications', 'list'],
  counts: ['notifications', 'counts'],
  getCommentCounts: (jobId: string): readonly unknown[] => ['notifications', 'comments', jobId],
} as const;
