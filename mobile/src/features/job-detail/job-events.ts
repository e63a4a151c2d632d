import type { JobDetail, PromisedDateChange, StageEvent } from '@sootline/api-client';

import { formatTimestamp } from '@/lib/format';
import { formatDay } from '@/lib/promised-date';
import { i18n } from '@/localization';

import { describeShipment } from './shipment';

const EXPLAINED_ACTIONS: StageEvent['action'][] = [
  'reject',
  'cancel',
  'transfer',
  'deactivate_centre',
  'rework',
  'dispute',
  'decline_dispute',
];

export function getEventTitle(job: JobDetail, event: StageEvent): string {
  const transfer = job.transfers.find(({ event_id }) => event_id === event.id);
  if (transfer) return i18n.t('job-detail:event.transfer', { centreName: transfer.to_centre_name });

  switch (event.action) {
    case 'reject':
      return i18n.t(
        event.to_status === 'Approved' ? 'job-detail:event.centreRejection' : 'status.Rejected',
      );
    case 'resubmit':
    case 'deactivate_centre':
    case 'rework':
    case 'dispute':
    case 'decline_dispute':
      return i18n.t(`job-detail:event.${event.action}`);
    default:
      return i18n.t(`status.${event.to_status}`);
  }
}

/** Return the event's note and, on a second line, the filters that it names. May be empty. */
export function getEventDetails(job: JobDetail, event: StageEvent): string {
  const serials = job.filters
    .filter(({ id }) => event.filter_ids.includes(id))
    .map(({ serial }) => serial);
  const filterLine =
    serials.length > 0 &&
    i18n.t('job-detail:event.filters', { count: serials.length, serials: serials.join(', ') });
  return [event.note, filterLine].filter(Boolean).join('\n');
}

function describeDateChange(change: PromisedDateChange): string {
  const day = formatDay(change.promised_date);
  const summary = change.previous_date
    ? i18n.t('job-detail:promisedDate.timelineMoved', {
        day,
        previousDay: formatDay(change.previous_date),
      })
    : i18n.t('job-detail:promisedDate.timelineSet', { day });
  return change.reason ? `${summary}\n${change.reason}` : summary;
}

/** Return the event's details, its shipment, and the date changes made until the next event. */
export function getTimelineDetails(job: JobDetail, event: StageEvent): string {
  const { shipment } = event;
  const dateChanges = job.promised_date_changes.filter(
    (change) =>
      job.events.findLast(
        ({ occurred_at }) => new Date(occurred_at) <= new Date(change.occurred_at),
      ) === event,
  );
  const lines = [
    shipment && describeShipment(shipment),
    shipment?.corrected_at &&
      i18n.t('job-detail:shipment.corrected', { time: formatTimestamp(shipment.corrected_at) }),
    getEventDetails(job, event),
    ...dateChanges.map(describeDateChange),
  ];
  return lines.filter(Boolean).join('\n');
}

/** Return the event whose reason explains the job's current state, if there is one. */
export function findExplainingEvent(job: JobDetail): StageEvent | undefined {
  // The reason for a new round matters until that round leaves the centre.
  if (job.status === 'Processing' || job.status === 'QualityCheck') {
    return job.events.findLast(({ action }) => action === 'rework' || action === 'dispute');
  }
  const latestEvent = job.events.at(-1);
  return latestEvent && EXPLAINED_ACTIONS.includes(latestEvent.action) ? latestEvent : undefined;
}
