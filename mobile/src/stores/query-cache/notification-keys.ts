export const notificationKeys = {
  all: ['notifications'],
  list: ['notifications', 'list'],
  counts: ['notifications', 'counts'],
  commentCounts: ['notifications', 'comment-counts'],
} as const;
