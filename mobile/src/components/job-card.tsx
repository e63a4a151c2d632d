import { countOverdueDays, type JobSummary } from '@sootline/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Divider, Icon, RemoteImage, Row, Text, Touchable } from '@/components/ui';
import { joinDetails } from '@/lib/format';
import { colors, componentStyles, radii, spacing } from '@/theme';

import { JobStatusChip } from './job-status-chip';
import { StageProgress } from './stage-progress';

/** The parts of a card that depend on who reads it. */
export type JobCardText = {
  description: string;
  time: string;
  /** Set when `time` is something else. */
  timeInStage?: string;
  /** Set when the job waits for the reader. */
  nextAction?: string;
};

type JobCardProps = JobCardText & { job: JobSummary; onPress: () => void };

export function JobCard({
  job,
  description,
  time,
  timeInStage,
  nextAction,
  onPress,
}: JobCardProps): ReactElement {
  const { t } = useTranslation(['common', 'job-list']);
  // No-break spaces keep the number with its noun when the line wraps.
  const filterCount = t('filterCount', { count: job.filter_count }).replaceAll(' ', '\u00A0');

  return (
    <Touchable
      onPress={onPress}
      style={[componentStyles.card, job.is_vehicle_off_road && styles.offRoadCard]}
    >
      {job.is_vehicle_off_road && (
        <Row>
          <Icon name="offRoad" size={20} color="danger" />
          <Text variant="label" color="danger">
            {t('job-list:card.offRoad')}
          </Text>
        </Row>
      )}
      <Row gap="md" style={styles.summary}>
        {job.cover_image_id !== null && job.thumbnail_url !== null && (
          <RemoteImage
            imageId={job.cover_image_id}
            url={job.thumbnail_url}
            style={styles.thumbnail}
          />
        )}
        <View style={styles.titles}>
          <Row gap="xs" justify="space-between" wrap>
            <Text variant="heading">{job.vehicle_registration}</Text>
            <JobStatusChip status={job.status} />
          </Row>
          <Text variant="detail" color="textSecondary">
            {joinDetails(description, filterCount)}
          </Text>
        </View>
      </Row>
      <StageProgress status={job.status} />
      <Row justify="space-between" wrap>
        <Text variant="caption" color="textSecondary">
          {job.ticket_number}
        </Text>
        <Text variant="caption" color="textSecondary">
          {time}
        </Text>
      </Row>
      {(job.is_overdue || timeInStage !== undefined) && (
        <Row wrap>
          {job.is_overdue && job.promised_date && (
            <Chip
              tone="danger"
              label={t('job-list:card.overdue', { count: countOverdueDays(job.promised_date) })}
            />
          )}
          {timeInStage !== undefined && <Chip label={timeInStage} />}
        </Row>
      )}
      {nextAction !== undefined && (
        <>
          <Divider />
          <Row justify="space-between">
            <Text variant="label" color="success">
              {nextAction}
            </Text>
            <Icon name="chevronRight" size={20} color="success" />
          </Row>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  offRoadCard: { borderColor: colors.danger },
  summary: { alignItems: 'flex-start' },
  thumbnail: { width: 50, height: 50, borderRadius: radii.md },
  titles: { flex: 1, gap: spacing.xs / 2 },
});
