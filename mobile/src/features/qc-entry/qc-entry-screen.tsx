import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JobLoader } from '@/components/job-loader';
import { EmptyState, Screen, useGoBack } from '@/components/ui';

import { QcEntryForm } from './qc-entry-form';

export function QcEntryScreen(): ReactNode {
  const { t } = useTranslation('qc-entry');
  const { filterId } = useLocalSearchParams<{ filterId: string }>();
  const goBack = useGoBack();

  return (
    <JobLoader title={t('title')}>
      {(job) => {
        const filter = job.filters.find(({ id }) => id === filterId);
        return filter ? (
          <QcEntryForm key={filter.id} job={job} filter={filter} />
        ) : (
          <Screen title={t('title')} subtitle={job.ticket_number} onBack={goBack}>
            <EmptyState icon="search" title={t('missingTitle')} message={t('missingMessage')} />
          </Screen>
        );
      }}
    </JobLoader>
  );
}
