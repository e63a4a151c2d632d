import { buildJobDetail, buildJobFilter, buildStageEvent } from '@/dev/in-memory-api';

import { findExplainingEvent, getEventDetails, getEventTitle } from './job-events';

it.each([
  ['Rejected', 'Rejected'],
  ['Approved', 'Rejected by the centre'],
] as const)('titles a rejection that leads to %s', (to_status, expectedTitle) => {
  const event = buildStageEvent({ action: 'reject', to_status });

  expect(getEventTitle(buildJobDetail(), event)).toBe(expectedTitle);
});

it('names the filters of a dispute under its reason', () => {
  const filter = buildJobFilter({ serial: 'F-02' });
  const job = buildJobDetail({ filters: [buildJobFilter(), filter] });
  const event = buildStageEvent({ action: 'dispute', note: 'Lamp on.', filter_ids: [filter.id] });

  expect(getEventDetails(job, event)).toBe('Lamp on.\nFilter F-02');
});

describe('findExplainingEvent', () => {
  const dispute = buildStageEvent({ action: 'dispute' });
  const events = [dispute, buildStageEvent({ action: 'advance' })];

  it('returns the dispute while its round is at the centre', () => {
    expect(findExplainingEvent(buildJobDetail({ status: 'Processing', events }))).toBe(dispute);
  });

  it('returns nothing once that round is in Delivery', () => {
    expect(findExplainingEvent(buildJobDetail({ status: 'Delivery', events }))).toBeUndefined();
  });
});
