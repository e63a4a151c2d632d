export const profile = {
  title: 'Profile',
  owner: 'Account owner',
  approved: 'Approved',
  centre: 'Your centre',
  notifications: 'Notifications',
  version: 'Sootline version {{version}}',
  password: {
    title: 'Change password',
    message: 'You stay signed in on this phone, and are signed out everywhere else.',
    saved: 'Password changed',
  },
  deletion: {
    title: 'Delete account',
    action: 'Delete my account',
    deleted: {
      title: 'What is deleted',
      details: 'Your name, e-mail and phone number',
      detailsHint: 'Past jobs will say “Deleted user”',
      phone: 'Your data on this phone',
      unsent_one: 'Including {{count}} item that has not been sent',
      unsent_other: 'Including {{count}} items that have not been sent',
      company: 'The registration of {{company}}',
      companyHint: 'You are its only user, so nobody will be able to open its jobs',
    },
    kept: {
      title: 'What stays',
      records: 'Job records and issued reports',
      recordsHint: 'With their photos, comments and QC results',
    },
    handOver: {
      title: 'Hand ownership over first',
      message:
        'You are the account owner of {{company}}. Make a colleague the owner, then come back.',
      action: 'Open Colleagues',
    },
    passwordHint: 'Enter it to show that this is your account.',
    confirm: {
      title: 'Delete your account for good?',
      message:
        'This cannot be undone. Your personal details are removed. Job records and issued reports stay.',
      action: 'Delete for good',
    },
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
