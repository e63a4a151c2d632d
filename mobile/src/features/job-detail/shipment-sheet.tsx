import { updateShipment, type JobDetail, type StageEvent } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet } from '@/components/ui';
import { useIsImportingPhotos } from '@/stores/submission-queue-context';

import type { ShipmentKind, ShipmentValues } from './shipment';
import { ShipmentFields } from './shipment-fields';
import { useShipmentForm } from './use-shipment-form';
import { useJobChange } from './use-stage-action';

interface ShipmentSheetProps {
  job: JobDetail;
  event: StageEvent;
  kind: ShipmentKind;
  isOpen: boolean;
  onClose: () => void;
}

/** Adds or corrects the shipment details of `event`. Typed values survive closing the sheet. */
export function ShipmentSheet({
  job,
  event,
  kind,
  isOpen,
  onClose,
}: ShipmentSheetProps): ReactNode {
  const { t } = useTranslation('job-detail');
  const shipmentForm = useShipmentForm(job, event);
  const isImportingPhotos = useIsImportingPhotos();
  const { sendAction, isBusy, errorMessage } = useJobChange(
    job.id,
    async (client, jobId, values: ShipmentValues) =>
      updateShipment(client, jobId, event.id, await shipmentForm.prepareShipment(values)),
  );

  async function saveShipment(values: ShipmentValues) {
    if (await sendAction(values, t('shipment.done'))) onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`shipment.title.${kind}`)}
      description={t('shipment.description')}
      footer={
        <>
          {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
          <Button
            label={t('shipment.submit')}
            isBusy={isBusy || isImportingPhotos}
            onPress={shipmentForm.form.handleSubmit(saveShipment)}
          />
        </>
      }
    >
      <ShipmentFields kind={kind} shipmentForm={shipmentForm} />
    </Sheet>
  );
}
