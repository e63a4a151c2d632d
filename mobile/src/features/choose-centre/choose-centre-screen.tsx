import { selectJobCentre, type Centre, type JobDetail, type Pickup } from '@sootline/api-client';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CentreList } from '@/components/centre-list';
import { JobLoader } from '@/components/job-loader';
import { QueryPlaceholder } from '@/components/query-placeholder';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  Notice,
  Screen,
  showToast,
  Text,
  useGoBack,
} from '@/components/ui';
import { useJobAction } from '@/hooks/job-queries';
import { useCentres } from '@/hooks/use-centres';
import { useGoBackWhen } from '@/hooks/use-go-back-when';
import { useIsOnline } from '@/hooks/use-is-online';
import { joinDetails } from '@/lib/format';
import { getErrorMessage } from '@/localization';

import { CityField } from './city-field';
import { PickupEditor } from './pickup-editor';
import { formatCityName, useOriginCity } from './use-origin-city';
import { usePickupDefaults } from './use-pickup-defaults';

export function ChooseCentreScreen(): ReactElement {
  const { t } = useTranslation('choose-centre');
  return <JobLoader title={t('title')}>{(job) => <CentreForm job={job} />}</JobLoader>;
}

function CentreForm({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation(['choose-centre', 'common']);
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const pickupDefaults = usePickupDefaults(job.id);
  const [editedPickup, setEditedPickup] = useState<Pickup>();
  const pickup = editedPickup ?? pickupDefaults.data;
  const origin = useOriginCity(pickupDefaults.data?.city ?? undefined);
  const centres = useCentres(origin.city?.id);
  const selection = useJobAction(job, selectJobCentre);
  const [selectedCentreId, setSelectedCentreId] = useState<string>();
  const selectedCentre = centres.data?.find((centre) => centre.id === selectedCentreId);
  const isSending = selection.isPending || selection.isSuccess;
  useGoBackWhen(selection.isSuccess);
  const headerProps = {
    title: t('title'),
    subtitle: joinDetails(job.ticket_number, t('common:filterCount', { count: job.filter_count })),
    onBack: goBack,
  };

  function selectCentre(centre: Centre) {
    if (!isSending) {
      selection.reset();
      setSelectedCentreId(centre.id);
    }
  }

  function sendJob(centre: Centre) {
    selection.mutate(
      {
        centre_id: centre.id,
        pickup: pickup && {
          address: pickup.address,
          contact_name: pickup.contact_name,
          contact_phone: pickup.contact_phone,
          city_id: origin.city?.id ?? null,
        },
      },
      {
        onSuccess: () => showToast(t('sent', { centre: centre.name })),
        // The centre may have stopped taking jobs since the list was loaded.
        onError: () => void centres.refetch(),
      },
    );
  }

  function getDisabledReason() {
    if (!isOnline) {
      return t('offline');
    }
    return selectedCentre ? undefined : t('selectionRequired');
  }

  function renderPickup() {
    if (pickup) return <PickupEditor pickup={pickup} onChange={setEditedPickup} />;
    if (!isOnline) return null;
    if (!pickupDefaults.isError) {
      return (
        <Card>
          <ListRow icon="truck" title={t('pickup.title')} isBusy />
        </Card>
      );
    }
    return (
      <Notice
        tone="warning"
        message={t('pickup.loadFailed')}
        action={{
          label: t('common:actions.retry'),
          isBusy: pickupDefaults.isFetching,
          onPress: pickupDefaults.refetch,
        }}
      />
    );
  }

  function renderCentres() {
    if (centres.data === undefined) {
      return <QueryPlaceholder query={centres} failureTitle={t('loadFailed')} />;
    }
    if (centres.data.length === 0) {
      return (
        <EmptyState
          icon="centre"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            variant: 'secondary',
            isBusy: centres.isFetching,
            onPress: centres.refetch,
          }}
        />
      );
    }
    return (
      <>
        <CentreList
          centres={centres.data}
          selectedCentreId={selectedCentreId}
          onSelect={selectCentre}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {origin.city
            ? t('distanceNote', { city: formatCityName(origin.city) })
            : t('distancePrompt')}
        </Text>
      </>
    );
  }

  // A colleague may have chosen a centre, or the job may have been opened by an old link.
  if (!job.allowed_actions.includes('select_centre') && !isSending) {
    return (
      <Screen {...headerProps}>
        <EmptyState
          icon="centre"
          title={t('unavailable.title')}
          message={t('unavailable.message', { status: t(`common:status.${job.status}`) })}
          action={{ label: t('unavailable.action'), variant: 'secondary', onPress: goBack }}
        />
      </Screen>
    );
  }

  const disabledReason = getDisabledReason();
  // Offline, the disabled reason replaces the error of an earlier attempt.
  const hasSendError = selection.isError && isOnline;
  const hasFooter = Boolean(centres.data?.length) || hasSendError;
  return (
    <Screen
      {...headerProps}
      onRefresh={centres.refetch}
      footerHint={disabledReason}
      footer={
        hasFooter && (
          <>
            {hasSendError && <Notice tone="danger" message={getErrorMessage(selection.error)} />}
            <Button
              label={
                selectedCentre ? t('submitToCentre', { centre: selectedCentre.name }) : t('submit')
              }
              isBusy={isSending}
              isDisabled={disabledReason !== undefined}
              onPress={() => selectedCentre && sendJob(selectedCentre)}
            />
          </>
        )
      }
    >
      {renderPickup()}
      <CityField origin={origin} />
      {renderCentres()}
    </Screen>
  );
}
