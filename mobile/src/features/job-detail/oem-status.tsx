import { countOverdueDays, type JobDetail } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StageProgress } from '@/components/stage-progress';
import { Card, Chip, Column, Divider, Row, Text } from '@/components/ui';
import { listUpcomingStages } from '@/lib/job-stages';
import { formatDay } from '@/lib/promised-date';

import { CommentsButton } from './comments-button';
import { ContactRow } from './contact-row';

function Headline({ title, message }: { title: string; message: string }) {
  return (
    <Column gap="xs" style={styles.headline}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}

interface CentreContactRowProps {
  job: JobDetail;
  accessory?: ReactNode;
}

/** The job's centre or, until it has one, the admin, who reads the comments meanwhile. */
export function CentreContactRow({ job, accessory }: CentreContactRowProps): ReactNode {
  const { t } = useTranslation('job-detail');
  const { centre } = job;

  return (
    <ContactRow
      name={centre?.name ?? t('comments.admin')}
      detail={centre ? centre.address || centre.city : t('comments.adminDetail')}
      phone={centre?.phone}
      accessory={accessory}
    />
  );
}

function ExpectedDate({ job }: { job: JobDetail }) {
  const { t } = useTranslation('job-detail');
  // A dispute keeps the date of the finished round until the next round starts.
  const isAwaited = job.status !== 'Disputed' && listUpcomingStages(job.status).length > 0;
  if (!job.promised_date || !isAwaited) return null;
  const day = formatDay(job.promised_date);
  const count = Math.max(1, countOverdueDays(job.promised_date));

  return (
    <Text variant="label" color={job.is_overdue ? 'danger' : 'text'}>
      {job.is_overdue
        ? t('promisedDate.late', { day, count })
        : t('promisedDate.expected', { day })}
    </Text>
  );
}

export function StatusCard({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation('job-detail');

  return (
    <Card>
      {job.is_vehicle_off_road && (
        <Row>
          <Chip label={t('offRoad.title')} tone="danger" />
        </Row>
      )}
      <Headline
        title={t(`oemStatus.${job.status}.title`)}
        message={t(`oemStatus.${job.status}.message`)}
      />
      <ExpectedDate job={job} />
      <StageProgress status={job.status} />
      <Divider />
      <CentreContactRow job={job} accessory={<CommentsButton job={job} />} />
    </Card>
  );
}

/** It has the comments button, because the results push the centre's row far down the screen. */
export function ResultsHeadline({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation('job-detail');
  const filterCount = job.filters.length;
  const failedCount = job.filters.filter((filter) => filter.qc_pass === false).length;

  function getTitle() {
    if (failedCount > 0 && failedCount < filterCount) {
      return t('results.someFailed', { failedCount, filterCount });
    }
    const verdict = failedCount === 0 ? 'Passed' : 'Failed';
    return filterCount === 2
      ? t(`results.both${verdict}`)
      : t(`results.all${verdict}`, { count: filterCount });
  }

  return (
    <Row gap="md" justify="space-between">
      <Headline title={getTitle()} message={t(`oemStatus.${job.status}.message`)} />
      <CommentsButton job={job} />
    </Row>
  );
}

const styles = StyleSheet.create({
  headline: { flexShrink: 1 },
});
