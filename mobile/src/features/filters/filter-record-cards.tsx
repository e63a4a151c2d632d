import { hasOdometer } from '@sootline/api-client';
import type { FilterCleaning, FilterRecord, FilterVehicle } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, ListRow, StatTile, StatTileRow } from '@/components/ui';
import { formatNumber, joinDetails } from '@/lib/format';
import { formatReduction, getVerdictLabel } from '@/lib/qc-result-text';

import { BackPressureChart } from './back-pressure-chart';
import { formatFullDate, formatReading } from './filter-text';
import { NextCleaningNotice } from './next-cleaning-notice';

function RecordTiles({ record }: { record: FilterRecord }): ReactElement {
  const { t } = useTranslation('filters', { keyPrefix: 'history' });
  const { cleaning_count, next_cleaning, cleanings } = record;
  const hasOwnInterval = next_cleaning?.basis === 'own_intervals';
  const reductionPercent = cleanings[0]?.back_pressure_reduction_percent ?? null;

  return (
    <StatTileRow>
      <StatTile
        value={formatNumber(cleaning_count)}
        label={t('cleanings', { count: cleaning_count })}
      />
      {hasOwnInterval && (
        <StatTile
          value={formatReading(next_cleaning.interval, next_cleaning.unit)}
          label={t('averageInterval')}
        />
      )}
      {!hasOwnInterval && reductionPercent !== null && (
        <StatTile value={formatReduction(reductionPercent)} label={t('lastReduction')} />
      )}
    </StatTileRow>
  );
}

function formatCleaningReading(cleaning: FilterCleaning): string {
  return hasOdometer(cleaning)
    ? formatReading(cleaning.odometer_km, 'km')
    : formatReading(cleaning.engine_hours ?? 0, 'hours');
}

function CleaningRow({ cleaning }: { cleaning: FilterCleaning }): ReactElement {
  const { t } = useTranslation(['filters', 'job']);
  const router = useRouter();
  const { qc_pass, failure_reason, mass_removed_grams: grams, round_count } = cleaning;
  const outcome = joinDetails(
    !qc_pass && getVerdictLabel(cleaning),
    failure_reason && t(`job:failureReason.${failure_reason}`),
    grams !== null && grams > 0 && t('history.massRemoved', { grams: formatNumber(grams) }),
    round_count > 1 && t('history.rounds', { count: round_count }),
  );

  return (
    <ListRow
      icon={qc_pass ? 'checkCircle' : 'rejected'}
      iconColor={qc_pass ? 'primary' : 'danger'}
      title={joinDetails(formatFullDate(cleaning.delivered_at), formatCleaningReading(cleaning))}
      subtitle={outcome ? `${cleaning.centre_name}\n${outcome}` : cleaning.centre_name}
      onPress={() => router.push(`/jobs/${cleaning.job_id}`)}
    />
  );
}

function VehicleRow({ vehicle }: { vehicle: FilterVehicle }): ReactElement {
  const { t } = useTranslation('filters');
  const from = formatFullDate(vehicle.first_delivered_at);
  const to = formatFullDate(vehicle.last_delivered_at);
  const cleanings = joinDetails(
    t('cleaningCount', { count: vehicle.cleaning_count }),
    from === to ? from : t('history.dateRange', { from, to }),
  );

  return (
    <ListRow
      icon="vehicle"
      title={vehicle.vehicle_registration}
      subtitle={`${vehicle.make} ${vehicle.model}\n${cleanings}`}
    />
  );
}

export function FilterRecordCards({ record }: { record: FilterRecord }): ReactElement {
  const { t } = useTranslation('filters');

  return (
    <>
      <NextCleaningNotice filter={record} />
      <Card>
        <RecordTiles record={record} />
        <BackPressureChart cleanings={record.cleanings} />
      </Card>
      <Card title={t('history.cleaningsTitle')}>
        {record.cleanings.map((cleaning, index) => (
          <Fragment key={cleaning.job_id}>
            {index > 0 && <Divider />}
            <CleaningRow cleaning={cleaning} />
          </Fragment>
        ))}
      </Card>
      <Card title={t('history.vehiclesTitle')}>
        {record.vehicles.map((vehicle) => (
          <VehicleRow key={vehicle.vehicle_registration} vehicle={vehicle} />
        ))}
      </Card>
    </>
  );
}
