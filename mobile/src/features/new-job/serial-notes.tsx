import {
  listFilterRecords,
  listSerialWarnings,
  parseSerial,
  parseWholeNumber,
} from '@sootline/api-client';
import type { FilterRecord, SerialWarning } from '@sootline/api-client';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Icon, Notice, Row, Text } from '@/components/ui';
import { useDebouncedSearch } from '@/hooks/use-debounced-search';
import { formatDate, formatNumber } from '@/lib/format';
import { toSearchKey } from '@/lib/search-key';
import { useApiClient } from '@/stores/account-context';

import { MAX_ODOMETER_KM } from './job-form';
import type { JobForm } from './job-form';

function OpenJobWarning({ warning }: { warning: SerialWarning }): ReactElement {
  const { t } = useTranslation('new-job');
  const ticket = warning.ticket_number;

  return (
    <Notice
      tone="warning"
      message={ticket ? t('filters.openJob', { ticket }) : t('filters.openJobElsewhere')}
    />
  );
}

function CleaningNote({ form, record }: { form: JobForm; record: FilterRecord }): ReactElement {
  const { t } = useTranslation('new-job');
  const [registration, odometerText] = useWatch({
    control: form.control,
    name: ['vehicleRegistration', 'odometerKm'],
  });
  const odometer = parseWholeNumber(odometerText, { max: MAX_ODOMETER_KM });
  const lastOdometerKm = record.cleanings[0]?.odometer_km;
  // Two readings give a distance only on the same odometer.
  const isSameVehicle = toSearchKey(registration) === toSearchKey(record.vehicle_registration);
  const distanceKm =
    isSameVehicle && odometer.ok && lastOdometerKm ? odometer.value - lastOdometerKm : 0;

  function getText(): string {
    const count = record.cleaning_count;
    const date = formatDate(record.last_delivered_at);
    if (!record.qc_pass) return t('filters.failedDate', { date });
    if (distanceKm <= 0) return t('filters.cleanedDate', { count, date });
    return t('filters.cleanedDistance', { count, distance: formatNumber(distanceKm) });
  }

  return (
    <Row>
      <Icon name="history" size={18} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {getText()}
      </Text>
    </Row>
  );
}

interface SerialNotesProps {
  form: JobForm;
  index: number;
  /** The job being edited, which does not count as another open job. */
  jobId?: string;
}

/** What the server knows about a typed serial. It is advice, so a failed request shows nothing. */
export function SerialNotes({ form, index, jobId }: SerialNotesProps): ReactElement {
  const client = useApiClient();
  const serialText = useWatch({ control: form.control, name: `filters.${index}.serial` });
  const result = parseSerial(useDebouncedSearch(serialText));
  const serial = result.ok ? result.value : '';

  const { data: warnings } = useQuery({
    queryKey: ['jobs', 'serial-warnings', serial, jobId],
    queryFn: () => listSerialWarnings(client, { serial: [serial], job_id: jobId }),
    enabled: result.ok,
    // The answer changes as soon as this job is submitted.
    gcTime: 0,
    meta: { isPersisted: false },
  });
  const { data: record } = useQuery({
    queryKey: ['jobs', 'serial-records', serial],
    queryFn: () => listFilterRecords(client, serial),
    select: (records) => records.at(0),
    enabled: result.ok,
    meta: { isPersisted: false },
  });

  return (
    <>
      {record && <CleaningNote form={form} record={record} />}
      {warnings?.[0] && <OpenJobWarning warning={warnings[0]} />}
    </>
  );
}
