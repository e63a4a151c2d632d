export const photoViewer = {
  title: 'Photos',
  position: '{{position}} of {{count}}',
  intake: 'Before cleaning',
  after: 'After cleaning',
  inspection: 'At inspection',
  previous: 'Previous photo',
  next: 'Next photo',
  loadFailed: 'Could not load this photo.',
  missingTitle: 'This photo is not available',
  missingMessage: 'It may have been removed from the job.',
} as const;
