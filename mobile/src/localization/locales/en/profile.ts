export const profile = {
  title: 'Profile',
  tabs: { jobs: 'Jobs', queue: 'Queue' },
  owner: 'Account owner',
  approved: 'Approved',
  centre: 'Your centre',
  discard: {
    title: 'Discard your changes?',
    message: 'What you have typed here has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  contact: {
    title: 'Contact details',
    edit: 'Edit contact details',
    saved: 'Contact details saved',
  },
  company: {
    title: 'Company details',
    edit: 'Edit company details',
    ownerOnly: 'Only the account owner can change these details.',
    saved: 'Company details saved',
    resubmit: 'Save and resubmit',
    resubmitted: 'Sent for approval',
    gstinHint: 'A new GSTIN has to be approved before you can send more jobs.',
    gstinChange: {
      title: 'Change the GSTIN?',
      message:
        'Your company goes back for approval and cannot send new jobs until then. Jobs already sent carry on.',
      confirm: 'Change GSTIN',
    },
  },
} as const;
