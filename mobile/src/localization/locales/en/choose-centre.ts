export const chooseCentre = {
  title: 'Choose a centre',
  city: {
    label: 'Sending from',
    placeholder: 'Your town or city',
    unknown: 'We do not know this town. Try a larger one nearby, or choose a centre below.',
  },
  pickup: {
    summary: 'Pickup from {{address}}',
    title: 'Pickup and return',
    description: 'The centre collects the filters here, and brings them back here.',
    address: 'Pickup address',
    name: 'Contact at that address',
    phone: 'Contact’s phone',
    addressRequired: 'Enter the address where the filters are.',
    nameRequired: 'Enter the name of the person to ask for.',
    submit: 'Use these details',
    loadFailed:
      'Your pickup address did not load. If you send the job now, the centre gets the one from your last job, or else your billing address.',
  },
  distancePrompt: 'Enter your town or city to see distances.',
  distanceNote: 'Distances are in a straight line from {{city}}.',
  selectionRequired: 'Choose a centre to continue.',
  offline: 'You need a connection to send this job.',
  submit: 'Send job',
  submitToCentre: 'Send to {{centre}}',
  sent: 'Sent to {{centre}}',
  loadFailed: 'Centres did not load',
  empty: {
    title: 'No centre is taking jobs',
    message: 'Your job stays approved. Check again later.',
    action: 'Check again',
  },
  unavailable: {
    title: 'No centre to choose',
    message: 'This job is not waiting for a centre. Its status is “{{status}}”.',
    action: 'Back to the job',
  },
} as const;
