import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { JobLoader } from '@/components/job-loader';
import { EmptyState, Screen, SkeletonCards, useGoBack } from '@/components/ui';
import { useJob } from '@/hooks/job-queries';
import { usePendingQc } from '@/hooks/use-pending-qc';
import { useSubmissionStores } from '@/stores/submission-queue-context';

import { QcEntryForm } from './qc-entry-form';
import { UnsentQcScreen } from './unsent-qc-screen';
import { usePressureUnit } from './use-pressure-unit';

export function QcEntryScreen(): ReactNode {
  const { t } = useTranslation(['qc-entry', 'job-detail']);
  const { jobId, filterId } = useLocalSearchParams<{ jobId: string; filterId: string }>();
  const goBack = useGoBack();
  const { data: cachedJob } = useJob(jobId);
  const pendingQc = usePendingQc(filterId);
  const areDraftsLoaded = useStore(useSubmissionStores().qcDrafts.state, (state) => state.isLoaded);
  const [pressureUnit, setPressureUnit] = usePressureUnit();
  const filter = cachedJob?.filters.find(({ id }) => id === filterId);

  if (!areDraftsLoaded || !pressureUnit) {
    return (
      <Screen title={t('title')} onBack={goBack}>
        <SkeletonCards />
      </Screen>
    );
  }
  if (pendingQc && !filter?.is_editable) {
    const reasonCode = cachedJob === null ? 'not_found' : cachedJob && 'qc_locked';
    return <UnsentQcScreen pendingQc={pendingQc} reasonCode={reasonCode} />;
  }
  return (
    <JobLoader title={t('title')}>
      {(job) =>
        filter ? (
          <QcEntryForm
            key={filter.id}
            job={job}
            filter={filter}
            pressureUnit={pressureUnit}
            onPressureUnitChange={setPressureUnit}
          />
        ) : (
          <Screen title={t('title')} subtitle={job.ticket_number} onBack={goBack}>
            <EmptyState
              icon="search"
              title={t('missingTitle')}
              message={t('missingMessage')}
              action={{ label: t('job-detail:backToJob'), variant: 'secondary', onPress: goBack }}
            />
          </Screen>
        )
      }
    </JobLoader>
  );
}
