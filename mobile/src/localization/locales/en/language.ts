export const language = {
  title: 'Language',
  device: 'Phone’s language',
  footnote:
    'Applies to the app and its notifications on this phone. Reports and e-mails are in English.',
  notSaved: 'The language was not saved. Free some space on this phone and try again.',
} as const;
