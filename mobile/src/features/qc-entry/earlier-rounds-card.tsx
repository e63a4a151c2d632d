import type { JobDetail, JobFilter, QcRound } from '@sootline/api-client';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoGrid } from '@/components/photo-grid';
import { Card, Column, Divider, Text } from '@/components/ui';
import { formatTimestamp, joinDetails } from '@/lib/format';
import { getAfterImages } from '@/lib/job-images';
import type { PressureUnit } from '@/lib/pressure-units';

import { getUnit, MEASUREMENTS, toQcInput } from './qc-form';
import { formatResult } from './qc-summary';

const MISSING_VALUE = '–';

interface EarlierRoundsCardProps {
  job: JobDetail;
  filter: JobFilter;
  pressureUnit: PressureUnit;
}

export function EarlierRoundsCard(props: EarlierRoundsCardProps): ReactNode {
  const { t } = useTranslation('qc-entry');
  const rounds = [...props.filter.earlier_rounds].reverse();
  if (rounds.length === 0) return null;

  return (
    <Card title={t('earlierRounds.title')}>
      {rounds.map((round, index) => (
        <Fragment key={round.round_number}>
          {index > 0 && <Divider />}
          <EarlierRound {...props} round={round} />
        </Fragment>
      ))}
    </Card>
  );
}

function EarlierRound(props: EarlierRoundsCardProps & { round: QcRound }) {
  const { job, filter, round, pressureUnit } = props;
  const { t } = useTranslation(['qc-entry', 'job']);
  const input = toQcInput(round, pressureUnit);
  const images = getAfterImages(job, { id: filter.id, round_number: round.round_number });
  const details = joinDetails(
    round.cleaning_method && t(`method.${round.cleaning_method}`),
    round.checked_by_name,
    round.checked_at && formatTimestamp(round.checked_at),
  );

  return (
    <Column gap="sm">
      <Text variant="label">
        {joinDetails(
          t('job:round', { number: round.round_number }),
          formatResult(input) || t('earlierRounds.unfinished'),
        )}
      </Text>
      {MEASUREMENTS.map((measurement) => (
        <Text key={measurement.name} variant="detail">
          {t('earlierRounds.change', {
            title: t(`${measurement.name}.title`),
            before: input[measurement.beforeField] || MISSING_VALUE,
            after: input[measurement.afterField] || MISSING_VALUE,
            unit: t(`unit.${getUnit(measurement, pressureUnit)}`),
          })}
        </Text>
      ))}
      {details !== '' && (
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      )}
      {images.length > 0 && <PhotoGrid jobId={job.id} images={images} />}
    </Column>
  );
}
