export const notificationKeys = {
  all: ['notifications'],
  list: ['notifications', 'list'],
  counts: ['notifications', 'counts'],
} as const;
