import { Text } from '@mantine/core';
import type {
  JobDetail,
  JobImage,
  PromisedDateChange,
  Shipment,
  StageEvent,
} from '@sootline/api-client';
import type { ReactNode } from 'react';

import { CaptionedText } from '@/components/ui/captioned-text';
import { PhotoGallery } from '@/components/ui/photo-gallery';
import { SectionCard } from '@/components/ui/section-card';
import { formatDate, formatTimestamp } from '@/lib/format';
import { isOpenStatus } from '@/lib/job-status';
import { formatActor } from '@/lib/labels';

import { getEventTitle } from './describe-job';
import classes from './timeline.module.css';

interface TimelineEntry {
  id: string;
  title: string;
  actor: string;
  occurredAt: string;
  note: string;
  facts: Record<string, string | null>;
  photos: JobImage[];
}

export function Timeline({ job }: { job: JobDetail }): ReactNode {
  const entries = [
    ...job.events.map((event) => convertEvent(event, job)),
    ...job.promised_date_changes.map(convertDateChange),
  ].sort((a, b) => Date.parse(a.occurredAt) - Date.parse(b.occurredAt));
  const currentId = isOpenStatus(job.status) ? job.events.at(-1)?.id : undefined;

  return (
    <SectionCard title="Timeline">
      <ol className={classes.list}>
        {entries.map(({ id, title, actor, occurredAt, note, facts, photos }) => (
          <li
            key={id}
            className={classes.item}
            aria-current={id === currentId ? 'step' : undefined}
          >
            <CaptionedText caption={`${formatTimestamp(occurredAt)} · ${actor}`}>
              {title}
            </CaptionedText>
            {note && (
              <Text size="sm" className={classes.note}>
                {note}
              </Text>
            )}
            {Object.entries(facts)
              .filter(([, value]) => value)
              .map(([label, value]) => (
                <Text key={label} size="xs" fw={500}>
                  <Text span inherit c="dimmed">
                    {label}:
                  </Text>{' '}
                  {value}
                </Text>
              ))}
            {photos.length > 0 && <PhotoGallery photos={photos} columnCount={4} />}
          </li>
        ))}
      </ol>
    </SectionCard>
  );
}

function convertEvent(event: StageEvent, job: JobDetail): TimelineEntry {
  const namedFilters = job.filters.filter(({ id }) => event.filter_ids.includes(id));
  return {
    id: event.id,
    title: getEventTitle(event, job.transfers),
    actor: formatActor(event.actor_name, event.actor_role),
    occurredAt: event.occurred_at,
    note: event.note,
    facts: {
      Filters: namedFilters.map(({ serial }) => serial).join(', '),
      ...(event.shipment && getShipmentFacts(event.shipment)),
    },
    photos: job.images.filter((image) => image.event_id === event.id),
  };
}

function getShipmentFacts(shipment: Shipment): TimelineEntry['facts'] {
  return {
    Carrier: shipment.carrier,
    Docket: shipment.docket_number,
    'Delivery challan': shipment.challan_number,
    'E-way bill': shipment.eway_bill_number,
    'Received by': shipment.receiver_name,
    Corrected: shipment.corrected_at && formatTimestamp(shipment.corrected_at),
  };
}

function convertDateChange(change: PromisedDateChange): TimelineEntry {
  return {
    id: change.id,
    title: `Promised for ${formatDate(change.promised_date)}`,
    actor: change.actor_name,
    occurredAt: change.occurred_at,
    note: change.reason,
    facts: { Was: change.previous_date && formatDate(change.previous_date) },
    photos: [],
  };
}
