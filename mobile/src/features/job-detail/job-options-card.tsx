import { cancelJob, setVehicleOffRoad, type JobDetail } from '@sootline/api-client';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, ListRow, Notice, ReasonSheet, SwitchField } from '@/components/ui';

import { useOfflineReason } from './use-blocked-reason';
import { useJobChange, useStageAction } from './use-stage-action';

/** What an OEM can change about an open job, besides its main action. */
export function JobOptionsCard({ job }: { job: JobDetail }): ReactNode {
  const canCancel = job.allowed_actions.includes('cancel');
  if (!job.can_mark_vehicle_off_road && !canCancel) return null;

  return (
    <Card>
      {job.can_mark_vehicle_off_road && <OffRoadSwitch job={job} />}
      {job.can_mark_vehicle_off_road && canCancel && <Divider />}
      {canCancel && <CancelRow job={job} />}
    </Card>
  );
}

function OffRoadSwitch({ job }: { job: JobDetail }) {
  const { t } = useTranslation('job-detail');
  const offlineReason = useOfflineReason();
  const { sendAction, pendingBody, isBusy, errorMessage } = useJobChange(job.id, setVehicleOffRoad);

  return (
    <>
      <SwitchField
        label={t('offRoad.title')}
        description={offlineReason ?? t('offRoad.description')}
        // The switch shows the requested value while the request is pending.
        value={(pendingBody ?? job).is_vehicle_off_road}
        isDisabled={isBusy || offlineReason !== undefined}
        onChange={(isOffRoad) =>
          sendAction(
            { is_vehicle_off_road: isOffRoad },
            t(isOffRoad ? 'offRoad.marked' : 'offRoad.cleared'),
          )
        }
      />
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
    </>
  );
}

function CancelRow({ job }: { job: JobDetail }) {
  const { t } = useTranslation('job-detail');
  const offlineReason = useOfflineReason();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { sendAction, isBusy, errorMessage } = useStageAction(job, cancelJob);

  return (
    <>
      <ListRow
        icon="rejected"
        iconColor="danger"
        title={t('cancel.action')}
        subtitle={offlineReason ?? t('cancel.subtitle')}
        onPress={offlineReason === undefined ? () => setIsSheetOpen(true) : undefined}
      />
      <ReasonSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('cancel.title')}
        description={t('cancel.description')}
        fieldLabel={t('reason')}
        submitLabel={t('cancel.submit')}
        isDestructive
        isBusy={isBusy}
        error={errorMessage}
        onSubmit={(reason) => sendAction({ reason }, t('cancel.done'))}
      />
    </>
  );
}
