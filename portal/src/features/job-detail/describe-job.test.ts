import { expect, it } from 'vitest';

import { getEventTitle } from './describe-job';

it.each([
  ['advance', 'QualityCheck', 'Quality check'],
  ['reject', 'Rejected', 'Rejected'],
  ['reject', 'Approved', 'Rejected by the centre'],
  ['rework', 'Processing', 'Sent back for rework'],
  ['decline_dispute', 'Delivered', 'Dispute declined'],
] as const)('titles %s to %s as "%s"', (action, to_status, expected) => {
  expect(getEventTitle({ id: '1', action, to_status }, [])).toBe(expected);
});

it('names both centres of a transfer', () => {
  const event = { id: '1', action: 'transfer', to_status: 'CentreSelected' } as const;
  const transfer = { event_id: '1', from_centre_name: 'Chakan', to_centre_name: 'Hosur' };

  expect(getEventTitle(event, [transfer])).toBe('Transferred from Chakan to Hosur');
});
