import { isCleaningOverdue, type FilterSummary } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useCurrentUser } from '@/hooks/use-current-user';

import { formatFullDate, formatReading } from './filter-text';

/** The next cleaning and what the estimate rests on, or the reason why there is none. */
export function NextCleaningNotice({ filter }: { filter: FilterSummary }): ReactElement {
  const { t } = useTranslation('filters', { keyPrefix: 'due' });
  const router = useRouter();
  const { role } = useCurrentUser();
  const { qc_pass, next_cleaning } = filter;

  if (!qc_pass) return <Notice tone="danger" title={t('failedTitle')} message={t('failed')} />;
  if (!next_cleaning) {
    const action = { label: t('setInterval'), onPress: () => router.push('/cleaning-interval') };
    return (
      <Notice
        title={t('noBasisTitle')}
        message={t('noBasis')}
        action={role === 'oem' ? action : undefined}
      />
    );
  }

  const { unit, due_reading, due_date, basis, interval, interval_count } = next_cleaning;
  const basisText =
    basis === 'own_intervals'
      ? t('own', { count: interval_count })
      : t('organisation', { interval: formatReading(interval, unit) });
  const dateText =
    due_date &&
    t(isCleaningOverdue(next_cleaning) ? 'pastDate' : 'date', { date: formatFullDate(due_date) });

  return (
    <Notice
      tone={next_cleaning.is_due_soon ? 'warning' : 'info'}
      icon="calendarDue"
      title={t('title', { reading: formatReading(due_reading, unit) })}
      message={dateText ? `${basisText} ${dateText}` : basisText}
    />
  );
}
