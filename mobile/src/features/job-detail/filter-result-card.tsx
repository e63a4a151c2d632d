import type { JobDetail, JobFilter, JobImage } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Chip,
  Divider,
  ListRow,
  Notice,
  RemoteImage,
  Row,
  StatTile,
  StatTileRow,
  Text,
  Touchable,
} from '@/components/ui';
import { formatNumber, joinDetails } from '@/lib/format';
import { getAfterImages, getImagesOfKind, getPhotoViewerHref } from '@/lib/job-images';
import { formatMeasurement, formatReduction, getVerdictLabel } from '@/lib/qc-result-text';
import { colors, radii, spacing } from '@/theme';

import { EarlierRounds } from './earlier-rounds';

interface FilterResultCardProps {
  job: JobDetail;
  filter: JobFilter;
  hasQcLink: boolean;
}

const PHOTO_COUNT = 2;

/** An intake photo shows `filter` when it is tied to it, or when the job has no other filter. */
function getResultImages(job: JobDetail, filter: JobFilter): JobImage[] {
  const intakeImages = getImagesOfKind(job, 'intake');
  const tiedImages = intakeImages.filter((image) => image.filter_id === filter.id);
  const isOnlyFilter = job.filters.length === 1;
  const beforeImages = tiedImages.length === 0 && isOnlyFilter ? intakeImages : tiedImages;
  return [...beforeImages.slice(0, 1), ...getAfterImages(job, filter)].slice(0, PHOTO_COUNT);
}

export function FilterResultCard({ job, filter, hasQcLink }: FilterResultCardProps): ReactNode {
  const { t } = useTranslation(['job-detail', 'job', 'qc-entry']);
  const router = useRouter();
  const images = getResultImages(job, filter);
  const afterLabel = t(filter.is_not_cleaned ? 'results.inspection' : 'results.after');
  const isSinglePhoto = images.length === 1;
  const method = filter.cleaning_method && t(`qc-entry:method.${filter.cleaning_method}`);
  const roundDetails = joinDetails(
    filter.round_number > 1 && t('job:round', { number: filter.round_number }),
    method && t('results.method', { method }),
    filter.checked_by_name && t('results.checkedBy', { name: filter.checked_by_name }),
  );
  // A filter's history lists only delivered cleanings.
  const hasHistory = job.events.some((event) => event.to_status === 'Delivered');

  return (
    <Card
      title={filter.serial}
      accessory={
        <Chip label={getVerdictLabel(filter)} tone={filter.qc_pass ? 'success' : 'danger'} />
      }
    >
      <Row>
        {images.map((image) => {
          const label = image.kind === 'intake' ? t('results.before') : afterLabel;
          return (
            <Touchable
              key={image.id}
              aria-label={t('results.photo', { label, serial: filter.serial })}
              onPress={() => router.push(getPhotoViewerHref(job.id, image))}
              style={styles.photo}
            >
              <RemoteImage
                imageId={image.id}
                url={isSinglePhoto ? image.url : image.thumbnail_url}
                style={[styles.image, isSinglePhoto && styles.wideImage]}
              />
              <View style={styles.photoLabel}>
                <Text variant="caption" color="onInverse">
                  {label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
      <ResultTiles filter={filter} />
      {filter.failure_reason && (
        <Notice
          tone="warning"
          title={t(`job:failureReason.${filter.failure_reason}`)}
          message={filter.failure_note || t('results.failedAdvice')}
        />
      )}
      {roundDetails !== '' && (
        <Text variant="caption" color="textSecondary">
          {roundDetails}
        </Text>
      )}
      <EarlierRounds job={job} filter={filter} />
      {(hasQcLink || hasHistory) && <Divider />}
      {hasQcLink && (
        <ListRow
          icon="jobs"
          title={t('results.viewQc')}
          onPress={() => router.push(`/jobs/${job.id}/filters/${filter.id}`)}
        />
      )}
      {hasHistory && (
        <ListRow
          icon="history"
          title={t('results.history')}
          onPress={() => router.push(`/filters/${filter.serial}`)}
        />
      )}
    </Card>
  );
}

function ResultTiles({ filter }: { filter: JobFilter }) {
  const { t } = useTranslation('job-detail');
  const { back_pressure_reduction_percent: reduction, mass_removed_grams: massRemoved } = filter;
  const initialPressure = formatMeasurement(filter.initial_back_pressure_kpa);

  if (filter.is_not_cleaned || reduction === null || massRemoved === null) {
    return (
      <StatTileRow>
        <StatTile
          value={t('results.pressure', { value: initialPressure })}
          label={t('results.pressureOnArrival')}
        />
        <StatTile
          value={t('results.weight', { value: formatMeasurement(filter.initial_weight_kg) })}
          label={t('results.weightOnArrival')}
        />
      </StatTileRow>
    );
  }
  return (
    <StatTileRow>
      <StatTile
        value={formatReduction(reduction)}
        color={reduction > 0 && filter.qc_pass ? 'success' : 'text'}
        label={t('results.pressureRange', {
          before: initialPressure,
          after: formatMeasurement(filter.back_pressure_after_kpa),
        })}
      />
      <StatTile
        value={t('results.grams', { value: formatNumber(Math.abs(massRemoved)) })}
        label={t(massRemoved < 0 ? 'results.massGained' : 'results.massRemoved')}
      />
    </StatTileRow>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  image: { width: '100%', aspectRatio: 7 / 6, borderRadius: radii.md },
  wideImage: { aspectRatio: 3 / 2 },
  photoLabel: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
});
