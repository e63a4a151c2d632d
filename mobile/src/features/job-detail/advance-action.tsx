import {
  advanceJob,
  type AdvanceRequest,
  type JobDetail,
  type JobStatus,
} from '@sootline/api-client';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ReasonSheet } from '@/components/ui';
import { useIsImportingPhotos } from '@/stores/submission-queue-context';

import { getShipmentKind, type ShipmentValues } from './shipment';
import { ShipmentFields } from './shipment-fields';
import { useShipmentForm } from './use-shipment-form';
import { useStageAction } from './use-stage-action';

interface AdvanceActionProps {
  job: JobDetail;
  nextStatus: JobStatus;
  blockedReason: string | undefined;
}

type AdvanceValues = Omit<AdvanceRequest, 'shipment'> & { shipment: ShipmentValues };

export function AdvanceAction({ job, nextStatus, blockedReason }: AdvanceActionProps): ReactNode {
  const { t } = useTranslation(['job-detail', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const shipmentKind = getShipmentKind(nextStatus);
  const shipmentForm = useShipmentForm(job);
  const isImportingPhotos = useIsImportingPhotos();
  const { sendAction, isBusy, errorMessage } = useStageAction<AdvanceValues>(
    job,
    async (client, jobId, body) => {
      const shipment = shipmentKind && (await shipmentForm.prepareShipment(body.shipment));
      return advanceJob(client, jobId, { ...body, shipment });
    },
  );
  const stage = t(`common:status.${nextStatus}`);
  const label = job.status === 'Disputed' ? t('advance.resume') : t('advance.action', { stage });

  function getDescription() {
    if (nextStatus === 'Delivery') return t('advance.deliveryDescription');
    return t(shipmentKind ? 'advance.shipmentDescription' : 'advance.description');
  }

  function sendAdvance(note: string) {
    if (blockedReason !== undefined) return;
    void shipmentForm.form.handleSubmit((shipment) =>
      sendAction({ to_status: nextStatus, note, shipment }, t('advance.done', { stage })),
    )();
  }

  return (
    <>
      <Button
        label={label}
        isDisabled={blockedReason !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <ReasonSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        description={getDescription()}
        fieldLabel={t('advance.note')}
        submitLabel={t('advance.submit')}
        isOptional
        isBusy={isBusy || isImportingPhotos}
        // After a 422, the refetched job names what is missing.
        error={blockedReason ?? errorMessage}
        onSubmit={sendAdvance}
      >
        {shipmentKind && <ShipmentFields kind={shipmentKind} shipmentForm={shipmentForm} />}
      </ReasonSheet>
    </>
  );
}
