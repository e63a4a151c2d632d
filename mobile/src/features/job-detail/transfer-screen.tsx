import { transferJob, type Centre, type JobDetail } from '@sootline/api-client';
import { useNavigation, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CentreList } from '@/components/centre-list';
import { JobLoader } from '@/components/job-loader';
import { QueryPlaceholder } from '@/components/query-placeholder';
import { Button, EmptyState, ReasonSheet, Screen, Text, useGoBack } from '@/components/ui';
import { useCentres } from '@/hooks/use-centres';
import { getJobSubtitle } from '@/lib/job-text';

import { useOfflineReason } from './use-blocked-reason';
import { useStageAction } from './use-stage-action';

export function TransferScreen(): ReactNode {
  const { t } = useTranslation('job-detail');
  return <JobLoader title={t('transfer.title')}>{(job) => <TransferForm job={job} />}</JobLoader>;
}

function TransferForm({ job }: { job: JobDetail }) {
  const { t } = useTranslation('job-detail');
  const router = useRouter();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const centresQuery = useCentres();
  const [selectedCentre, setSelectedCentre] = useState<Centre | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { sendAction, isBusy, errorMessage } = useStageAction(job, transferJob);
  const offlineReason = useOfflineReason();
  const otherCentres = centresQuery.data?.filter(({ id }) => id !== job.centre?.id);

  function getDisabledReason() {
    if (!job.allowed_actions.includes('transfer')) return t('transfer.unavailable');
    const isListed = otherCentres?.some(({ id }) => id === selectedCentre?.id);
    return isListed ? undefined : t('transfer.centreRequired');
  }

  async function sendTransfer(centre: Centre, reason: string) {
    const successMessage = t('transfer.done', { centreName: centre.name });
    if (await sendAction({ centre_id: centre.id, reason }, successMessage)) {
      // This centre has lost access to the job, so its detail screen is skipped.
      if (navigation.isFocused()) router.dismissTo('/');
    } else {
      // The selected centre may have stopped taking jobs.
      void centresQuery.refetch();
    }
  }

  function renderCentres() {
    if (!otherCentres) {
      return (
        <QueryPlaceholder
          query={centresQuery}
          offlineTitle={t('transfer.notCached')}
          failureTitle={t('transfer.loadFailed')}
        />
      );
    }
    if (otherCentres.length === 0) {
      return (
        <EmptyState
          icon="centre"
          title={t('transfer.emptyTitle')}
          message={t('transfer.emptyMessage')}
          action={{
            label: t('backToJob'),
            variant: 'secondary',
            onPress: goBack,
          }}
        />
      );
    }
    return (
      <>
        <CentreList
          centres={otherCentres}
          selectedCentreId={selectedCentre?.id}
          onSelect={setSelectedCentre}
        />
        {otherCentres.some((centre) => centre.distance_km !== null) && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('transfer.distanceNote')}
          </Text>
        )}
      </>
    );
  }

  const disabledReason = offlineReason ?? getDisabledReason();
  return (
    <Screen
      title={t('transfer.title')}
      subtitle={getJobSubtitle(job)}
      onBack={goBack}
      onRefresh={centresQuery.refetch}
      footerHint={disabledReason}
      footer={
        Boolean(otherCentres?.length) && (
          <Button
            label={t('transfer.continue')}
            isDisabled={disabledReason !== undefined}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      {renderCentres()}
      {selectedCentre && (
        <ReasonSheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          title={t('transfer.sheetTitle', { centreName: selectedCentre.name })}
          description={t('transfer.description')}
          fieldLabel={t('reason')}
          submitLabel={t('transfer.submit')}
          isBusy={isBusy}
          error={errorMessage}
          onSubmit={(reason) => sendTransfer(selectedCentre, reason)}
        />
      )}
    </Screen>
  );
}
