import { countOverdueDays, type JobDetail } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, ListRow } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatDay } from '@/lib/promised-date';

/** Shows staff the promised date, and opens the form that sets or changes it. */
export function PromisedDateRow({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation('job-detail', { keyPrefix: 'promisedDate' });
  const router = useRouter();
  const isOnline = useIsOnline();
  const date = job.promised_date;
  const color = job.is_overdue ? 'danger' : 'textSecondary';

  function getSubtitle() {
    if (!date) return t('prompt');
    if (!job.is_overdue) return t('shownToCustomer');
    return t('overdue', { count: Math.max(1, countOverdueDays(date)) });
  }

  return (
    <>
      <Divider />
      <ListRow
        icon="calendarDue"
        iconColor={color}
        title={date ? t('due', { day: formatDay(date) }) : t('set')}
        subtitle={getSubtitle()}
        subtitleColor={color}
        onPress={isOnline ? () => router.push(`/jobs/${job.id}/promised-date`) : undefined}
      />
    </>
  );
}
