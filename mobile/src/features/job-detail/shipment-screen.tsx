import { updateShipment, type JobDetail, type StageEvent } from '@sootline/api-client';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JobLoader } from '@/components/job-loader';
import { Card } from '@/components/ui';
import { useGoBackWhen } from '@/hooks/use-go-back-when';

import { JobActionScreen } from './job-action-screen';
import { getShipmentKind, type ShipmentKind, type ShipmentValues } from './shipment';
import { ShipmentFields } from './shipment-fields';
import { useShipmentForm, type ShipmentFormValues } from './use-shipment-form';
import { useJobChange } from './use-stage-action';

/** Adds or corrects the shipment details of a stage event. */
export function ShipmentScreen(): ReactNode {
  const { t } = useTranslation('job-detail');
  const { eventId } = useLocalSearchParams<{ eventId: string }>();

  return (
    <JobLoader title={t('shipment.title.transport')}>
      {(job) => {
        const event = job.events.find(({ id }) => id === eventId);
        const kind = event && getShipmentKind(event.to_status);
        if (!event || !kind) return <Redirect href={`/jobs/${job.id}`} />;
        return <CorrectionForm job={job} event={event} kind={kind} />;
      }}
    </JobLoader>
  );
}

interface CorrectionFormProps {
  job: JobDetail;
  event: StageEvent;
  kind: ShipmentKind;
}

function CorrectionForm({ job, event, kind }: CorrectionFormProps) {
  const { t } = useTranslation('job-detail', { keyPrefix: 'shipment' });
  const shipmentForm = useShipmentForm(job, event.to_status, event);
  const { form, draft, prepareShipment } = shipmentForm;
  const write = useJobChange(job.id, async (client, jobId, values: ShipmentValues) =>
    updateShipment(client, jobId, event.id, await prepareShipment(values)),
  );
  useGoBackWhen(write.isDone);

  async function saveShipment({ shipment }: ShipmentFormValues) {
    if (await write.sendAction(shipment, t('done'))) draft.deleteDraft();
  }

  return (
    <JobActionScreen
      job={job}
      title={t(`title.${kind}`)}
      introduction={t('description')}
      submitLabel={t('submit')}
      write={write}
      refusalReason={event.can_edit_shipment ? undefined : t('unavailable')}
      draft={draft}
      onSubmit={form.handleSubmit(saveShipment)}
    >
      <Card>
        <ShipmentFields kind={kind} shipmentForm={shipmentForm} />
      </Card>
    </JobActionScreen>
  );
}
