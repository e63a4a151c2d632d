/** Text that several job screens share. */
export const job = {
  loadFailed: 'Could not load this job',
  offline: {
    title: 'This job is not on your phone',
    message: 'It opens as soon as you are back online.',
  },
  unavailable: {
    title: 'This job is not available',
    message: 'It may have moved to another centre, or it belongs to another account.',
    action: 'Back to jobs',
  },
  photo: {
    intake: 'Customer photo {{position}} of {{count}}',
    after: 'After photo {{position}} of {{count}}',
    dispute: 'Issue photo {{position}} of {{count}}',
    receipt: 'Delivery photo {{position}} of {{count}}',
    comment: 'Comment photo {{position}} of {{count}}',
  },
  file: {
    save: 'Save to device',
    share: 'Share',
    saved: 'Saved {{name}}',
    failed: 'Could not save the file. Check your connection and free space, then try again.',
  },
  draft: {
    restored: 'You entered this earlier. It has not been sent yet.',
    discard: 'Discard it',
    discardTitle: 'Discard what you entered?',
    discardMessage: 'Its text and photos will be deleted from this phone.',
    discardConfirm: 'Discard',
    notStored: 'Could not keep this on the phone. Free some space and try again.',
  },
  verdict: { passed: 'Passed', failed: 'Failed', notCleaned: 'Not cleaned' },
  failureReason: {
    cracked: 'Cracked',
    melted: 'Melted',
    soot_bypass: 'Soot bypass',
    oil_or_coolant: 'Oil or coolant',
    loose_core: 'Loose core',
    housing_damage: 'Housing damage',
    still_restricted: 'Still restricted',
    other: 'Other',
  },
  stepState: { done: 'Done', current: 'Current stage', stopped: 'Stopped', upcoming: 'To come' },
  centre: {
    turnaround_one: 'Usually {{count}} day',
    turnaround_other: 'Usually {{count}} days',
    passRate: '{{percent}}% pass',
  },
  revision: 'Revision {{number}}',
  round: 'Round {{number}}',
} as const;
