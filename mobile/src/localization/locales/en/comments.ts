export const comments = {
  title: 'Comments',
  loadFailed: 'Could not load the comments',
  refreshFailed: 'New comments may be missing',
  earlierFailed: 'Could not load earlier comments',
  empty: {
    title: 'No comments yet',
    message: 'Ask a question or share a photo. The customer, the centre and Sootline all see it.',
  },
  offline: {
    title: 'These comments are not on your phone',
    message: 'They load as soon as you are back online.',
  },
  party: { oem: 'Customer', centre: 'Centre', admin: 'Admin' },
  ownTime: 'Sent by you, {{time}}',
  composer: {
    label: 'Comment',
    placeholder: 'Write a comment',
    send: 'Send',
    addPhoto: 'Add a photo',
  },
  state: {
    sending: 'Sending…',
    offline: 'Will be sent when you are online',
    failed: 'Not sent yet. Trying again soon.',
    refused: 'Not sent. {{reason}}',
  },
  refusedCard: 'Comment not sent',
  jobUnavailable: 'This job is no longer available to you, so no more comments can be sent.',
  discard: {
    action: 'Discard',
    title: 'Discard this comment?',
    message: 'Its text and photos will be deleted from this phone.',
    confirm: 'Discard comment',
    alreadyArrived: 'This comment had already been sent.',
    cannotConfirm: 'It may have been sent already. Connect to the internet and try again.',
  },
} as const;
