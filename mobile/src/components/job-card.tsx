import { countOverdueDays, type JobSummary } from '@sootline/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  Chip,
  Column,
  Divider,
  Icon,
  RemoteImage,
  Row,
  Text,
  Touchable,
  useFontScale,
  useIsLargeText,
} from '@/components/ui';
import { useCachedUnreadCommentCount } from '@/hooks/notification-queries';
import { joinDetails } from '@/lib/format';
import { colors, componentStyles, radii, spacing } from '@/theme';

import { JobStatusChip } from './job-status-chip';
import { StageProgress } from './stage-progress';

/** The window width from which a registration and a status fit one line beside the thumbnail. */
const MIN_WIDE_LAYOUT_WIDTH = 375;

/** The parts of a card that depend on who reads it. */
export interface JobCardText {
  description: string;
  time: string;
  /** Set when `time` is something else. */
  timeInStage?: string;
  /** Set when the job waits for the reader. */
  nextAction?: string;
}

function JobCardHeader(props: { job: JobSummary; description: string }): ReactElement {
  const { job, description } = props;
  const { t } = useTranslation();
  const isWide = useWindowDimensions().width / useFontScale() >= MIN_WIDE_LAYOUT_WIDTH;
  const isLargeText = useIsLargeText();
  const thumbnail = (
    <RemoteImage imageId={job.cover_image_id} url={job.thumbnail_url} style={styles.thumbnail} />
  );
  const registration = <Text variant="heading">{job.vehicle_registration}</Text>;
  const status = <JobStatusChip status={job.status} />;
  const details = (
    <Text variant="detail" color="textSecondary">
      {joinDetails(description, t('filterCount', { count: job.filter_count }))}
    </Text>
  );

  if (isWide) {
    return (
      <Row gap="md" style={styles.header}>
        {thumbnail}
        <Column style={styles.titles}>
          <Row gap="xs" justify="space-between" wrap>
            {registration}
            {status}
          </Row>
          {details}
        </Column>
      </Row>
    );
  }
  return (
    <Column gap="sm">
      <Row gap="md" style={styles.header}>
        {!isLargeText && thumbnail}
        <Column style={[styles.titles, styles.stackedTitles]}>
          {registration}
          {status}
        </Column>
      </Row>
      {details}
    </Column>
  );
}

interface JobCardProps extends JobCardText {
  job: JobSummary;
  onPress: () => void;
}

export function JobCard(props: JobCardProps): ReactElement {
  const { job, description, time, timeInStage, nextAction, onPress } = props;
  const { t } = useTranslation('job-list');
  const unreadCommentCount = useCachedUnreadCommentCount(job.id);

  return (
    <Touchable
      onPress={onPress}
      style={[componentStyles.card, job.is_vehicle_off_road && styles.offRoadCard]}
    >
      {job.is_vehicle_off_road && (
        <Row>
          <Icon name="offRoad" size={20} color="danger" />
          <Text variant="label" color="danger">
            {t('card.offRoad')}
          </Text>
        </Row>
      )}
      <JobCardHeader job={job} description={description} />
      <StageProgress status={job.status} />
      <Row justify="space-between" wrap>
        <Text variant="caption" color="textSecondary">
          {job.ticket_number}
        </Text>
        <Text variant="caption" color="textSecondary">
          {time}
        </Text>
      </Row>
      {(unreadCommentCount > 0 || job.is_overdue || timeInStage !== undefined) && (
        <Row wrap>
          {unreadCommentCount > 0 && (
            <Chip
              tone="contact"
              icon="message"
              label={t('card.unreadComments', { count: unreadCommentCount })}
            />
          )}
          {job.is_overdue && job.promised_date && (
            <Chip
              tone="danger"
              label={t('card.overdue', { count: countOverdueDays(job.promised_date) })}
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
  header: { alignItems: 'flex-start' },
  thumbnail: { width: 50, height: 50, borderRadius: radii.md },
  titles: { flex: 1, gap: spacing.xs / 2 },
  stackedTitles: { alignItems: 'flex-start' },
});
