export const reportViewer = {
  title: 'Report',
  document: 'Report for {{ticketNumber}}',
  downloading: 'Downloading the report',
  downloadFailed: 'Could not download the report',
  notSaved: 'This report is not on your phone yet',
  outdated: 'The QC results changed after this report was made.',
  superseded: 'This is an earlier revision. A newer report replaces it.',
  missingTitle: 'No report yet',
  missingMessage: 'The centre adds the report before it starts the delivery.',
  unreadableTitle: 'Could not show this PDF',
  unreadableMessage: 'Save or share it to open it in another app.',
} as const;
